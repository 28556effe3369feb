import { useLingui } from '@lingui/react/macro';
import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppFrame, Button, EmptyState } from '@/components';
import { exportJournal } from '@/domain/backup/export-journal';
import { reportCrash } from '@/platform/crash-reports';

function CrashNotice({ error, retry, onLeave }: ErrorBoundaryProps & { onLeave?: () => void }) {
  const { t } = useLingui();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => reportCrash(error), [error]);
  return (
    <ScrollView
      testID="crashed-screen"
      className="flex-1 bg-page"
      // The bottom clears the tab bar, which stays when a tab crashes.
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingTop: top,
        paddingBottom: bottom + 112,
      }}
    >
      <EmptyState
        icon="warning"
        title={t`Something went wrong`}
        message={t`This screen could not be shown. Everything you saved is still on this device.`}
      />
      <View className="w-full max-w-80 gap-2 self-center px-4">
        <Button label={t`Try again`} onPress={retry} />
        {onLeave && <Button variant="secondary" label={t`Back to Plans`} onPress={onLeave} />}
        <Button variant="plain" icon="save" label={t`Export JSON`} onPress={() => exportJournal()} />
      </View>
    </ScrollView>
  );
}

/** Takes the place of one screen, while navigation goes on working. */
export function CrashedScreen(crash: ErrorBoundaryProps) {
  const isPlans = usePathname() === '/';
  return <CrashNotice {...crash} onLeave={isPlans ? undefined : backToPlans} />;
}

function backToPlans(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** Takes the place of the whole app when a layout crashes. */
export function CrashedApp(crash: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <CrashNotice {...crash} />
    </AppFrame>
  );
}
