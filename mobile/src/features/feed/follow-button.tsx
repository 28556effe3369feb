import { useLingui } from '@lingui/react/macro';
import type { DeviceAccount } from '@/api/account/account-state';
import { wordApiError } from '@/api/error-words';
import { Button, toast } from '@/components';
import { type TraderName, setFollowing } from './queries';

interface FollowButtonProps {
  account: DeviceAccount;
  trader: Required<TraderName>;
  isFollowing: boolean;
  onChanged?: () => void;
  className?: string;
}

export function FollowButton({ account, trader, isFollowing, onChanged, className }: FollowButtonProps) {
  const { t } = useLingui();
  const toggle = () =>
    setFollowing(account, trader, !isFollowing).then(onChanged, (error) =>
      toast({ kind: 'error', message: wordApiError(error) }),
    );
  return (
    <Button
      size="small"
      className={className}
      variant={isFollowing ? 'secondary' : 'primary'}
      label={isFollowing ? t`Unfollow` : t`Follow`}
      onPress={toggle}
    />
  );
}
