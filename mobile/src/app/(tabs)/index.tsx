import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { EyeButton, IconButton, TabScreen } from '@/components';

export default function PlansRoute() {
  const { t } = useLingui();
  return (
    <TabScreen
      title={t`Plans`}
      leading={<EyeButton />}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={t`New plan`}
          testID="new-plan"
          onPress={() => router.push('/editor')}
        />
      }
    >
      {null}
    </TabScreen>
  );
}
