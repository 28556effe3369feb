import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components';

export default function NotFoundRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Not found`}>
      <EmptyState
        icon="search"
        title={t`There is nothing at this address`}
        message={t`Your journal is unchanged.`}
        action={{ label: t`Go to Plans`, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
