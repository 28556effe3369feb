import { useLingui } from '@lingui/react/macro';
import { usePreference } from '@/storage/preferences';
import { moneyMasked } from '@/storage/settings';
import { rememberOrSay } from '../overlays/remember-or-say';
import { IconButton } from './icon-button';

/** Masks money across the app. */
export function EyeButton() {
  const { t } = useLingui();
  const masked = usePreference(moneyMasked);
  return (
    <IconButton
      icon={masked ? 'eyeOff' : 'eye'}
      tone={masked ? 'accent' : 'foreground'}
      label={masked ? t`Show amounts` : t`Hide amounts`}
      onPress={() => rememberOrSay(() => moneyMasked.set(!masked))}
    />
  );
}
