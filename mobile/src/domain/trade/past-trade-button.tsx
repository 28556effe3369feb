import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button, type ButtonProps } from '@/components';

export function logPastTrade(): void {
  router.navigate('/past-trade');
}

/** For the empty screens. */
export function PastTradeButton(look: Pick<ButtonProps, 'variant' | 'size' | 'className'>) {
  const { t } = useLingui();
  return <Button variant="plain" size="small" label={t`Log a past trade`} onPress={logPastTrade} {...look} />;
}
