import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { FeedScreen } from '@/features/feed/feed-screen';

export default function FeedRoute() {
  return <FeedScreen onTurnOnSync={turnSyncOn} />;
}
