import '../global.css';
import { Stack } from 'expo-router';
import { QueryProvider } from '@/api/query-provider';
import { AppFrame } from '@/components';
import { useReturnToSignIn } from '@/features/account/use-return-to-sign-in';

export default function RootLayout() {
  useReturnToSignIn();
  return (
    <QueryProvider>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    </QueryProvider>
  );
}
