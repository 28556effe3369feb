import '../global.css';
import '@/domain/theme/follow-setting';
import '@/platform/browser-back';
import '@/platform/stray-caret';
import { Stack } from 'expo-router';
import { QueryProvider } from '@/api/query-provider';
import { AppFrame } from '@/components';
import { DraftSweeper } from '@/domain/drafts/draft-sweeper';
import { useResumeCodeStep } from '@/features/account/sign-in/awaited-code';
import { useReturnToSignIn } from '@/features/account/use-return-to-sign-in';
import { CrashedScreen } from '@/features/crash/crashed-screen';
import { AfterStart } from '@/features/launch/after-start';
import { perJournalLayout } from '@/features/launch/per-journal';

export { CrashedApp as ErrorBoundary } from '@/features/crash/crashed-screen';
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

export default function RootLayout() {
  return (
    <QueryProvider>
      <AppFrame>
        <AfterStart>
          <Screens />
          <DraftSweeper />
        </AfterStart>
      </AppFrame>
    </QueryProvider>
  );
}

function Screens() {
  useReturnToSignIn();
  useResumeCodeStep();
  return <Stack screenLayout={perJournalLayout} screenOptions={{ headerShown: false }} />;
}
