import { useLingui } from '@lingui/react/macro';
import { GroupRow } from '@/components';
import { startImport } from './start-import';

export function ImportRow() {
  const { t } = useLingui();
  return (
    <GroupRow
      icon="import"
      label={t`Import trades`}
      description={t`Import JSON from a backup, or CSV from a broker`}
      onPress={startImport}
    />
  );
}
