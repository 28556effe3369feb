import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@/components';

export interface NeedsSync {
  onTurnOnSync: () => void;
}

export function SyncExplainer({ onTurnOnSync }: NeedsSync) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="feed"
      title={t`See how others plan`}
      message={t`With sync on, you can follow traders and clone their public setups at your own size. Your trades stay private unless you make one public.`}
      action={{ label: t`Turn on sync`, onPress: onTurnOnSync }}
    />
  );
}
