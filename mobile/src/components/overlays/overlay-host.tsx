import { DialogHost } from './dialog';
import { useIsTopLayer } from './layers';
import { TapShield } from './tap-shield';
import { ToastHost } from './toast';

/** Mounted by the root layout and by each sheet; only the topmost draws, so nothing opens behind a sheet. */
export function OverlayHost({ sheetId }: { sheetId?: string }) {
  if (!useIsTopLayer(sheetId)) return null;
  const overSheet = sheetId !== undefined;
  return (
    <>
      <ToastHost atTop={overSheet} />
      <DialogHost overSheet={overSheet} />
      <TapShield />
    </>
  );
}
