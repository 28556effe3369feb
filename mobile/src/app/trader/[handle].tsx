import { useLocalSearchParams } from 'expo-router';
import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { TraderScreen } from '@/features/feed/trader-screen';

export default function TraderRoute() {
  const { handle, id } = useLocalSearchParams<{ handle: string; id?: string }>();
  return <TraderScreen name={{ handle, id }} onTurnOnSync={turnSyncOn} />;
}
