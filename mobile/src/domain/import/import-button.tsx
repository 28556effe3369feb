import { useLingui } from '@lingui/react/macro';
import { Button } from '@/components';
import { startImport } from './start-import';

/** For a screen that has no trades to show yet. */
export function ImportButton() {
  const { t } = useLingui();
  return (
    <Button
      variant="secondary"
      label={t`Import trades`}
      className="max-w-full self-center px-7"
      onPress={startImport}
    />
  );
}
