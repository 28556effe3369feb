import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button } from '@/components';

/** For a screen that has no trades to show yet. */
export function ImportButton() {
  const { t } = useLingui();
  return (
    <Button
      variant="secondary"
      label={t`Import trades`}
      className="max-w-full self-center px-7"
      onPress={() => router.push('/import')}
    />
  );
}
