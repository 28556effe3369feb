import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { FollowingScreen } from '@/features/feed/following-screen';

export default function FollowingRoute() {
  return <FollowingScreen onTurnOnSync={turnSyncOn} />;
}
