import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { GroupRow } from '@/components';

export function ImportRow() {
  const { t } = useLingui();
  return (
    <GroupRow
      icon="import"
      label={t`Import trades`}
      description={t`A broker’s CSV, a spreadsheet or a JSON backup`}
      onPress={() => router.push('/import')}
    />
  );
}
