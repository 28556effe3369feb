import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { GroupRow } from '@/components';

/** For Settings. */
export function LabelsRow() {
  const { t } = useLingui();
  return (
    <GroupRow
      icon="tag"
      label={t`Setups and tags`}
      testID="labels-row"
      onPress={() => router.navigate('/labels')}
    />
  );
}
