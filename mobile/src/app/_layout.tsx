import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '@/components';

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
