import { useLingui } from '@lingui/react/macro';
import { usePreference } from '@/storage/preferences';
import { moneyMasked } from '@/storage/settings';
import { storeOrWarn, IconButton } from '@/components';

/** Masks money across the app. */
export function EyeButton() {
  const { t } = useLingui();
  const masked = usePreference(moneyMasked);
  return (
    <IconButton
      icon={masked ? 'eyeOff' : 'eye'}
      tone={masked ? 'accent' : 'foreground'}
      label={masked ? t`Show amounts` : t`Hide amounts`}
      onPress={() => storeOrWarn(() => moneyMasked.set(!masked))}
    />
  );
}
