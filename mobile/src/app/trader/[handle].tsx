import { useLocalSearchParams } from 'expo-router';
import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { TraderScreen } from '@/features/feed/trader-screen';

export default function TraderRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <TraderScreen handle={handle} onTurnOnSync={turnSyncOn} />;
}
