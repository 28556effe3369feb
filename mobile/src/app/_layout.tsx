import '../global.css';
import { Stack } from 'expo-router';
import { QueryProvider } from '@/api/query-provider';
import { AppFrame } from '@/components';

export default function RootLayout() {
  return (
    <QueryProvider>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    </QueryProvider>
  );
}
