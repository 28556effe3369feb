import { create } from 'zustand';

interface Layer {
  id: string;
  leaving: boolean;
}

/** The sheets on screen, lowest first. Each is a native modal, which covers everything drawn beneath it. */
const useLayers = create<{ sheets: Layer[] }>(() => ({ sheets: [] }));

const update = (change: (sheets: Layer[]) => Layer[]) =>
  useLayers.setState(({ sheets }) => ({ sheets: change(sheets) }));

export const layers = {
  enter: (id: string) =>
    update((sheets) => [...sheets.filter((sheet) => sheet.id !== id), { id, leaving: false }]),
  leave: (id: string) =>
    update((sheets) => sheets.map((sheet) => (sheet.id === id ? { id, leaving: true } : sheet))),
  remove: (id: string) => update((sheets) => sheets.filter((sheet) => sheet.id !== id)),
};

/** iOS refuses to present a modal while another is on its way out, so a sheet waits its turn. */
export function useIsPresented(id: string): boolean {
  return useLayers(({ sheets }) => {
    const place = sheets.findIndex((sheet) => sheet.id === id);
    return (
      place >= 0 &&
      (sheets[place]?.leaving === true || !sheets.slice(0, place).some((sheet) => sheet.leaving))
    );
  });
}

/** Whether this sheet, or with no id the screen itself, is what the user can touch. */
export function useIsTopLayer(id: string | undefined): boolean {
  return useLayers(({ sheets }) => sheets.filter((sheet) => !sheet.leaving).pop()?.id === id);
}
