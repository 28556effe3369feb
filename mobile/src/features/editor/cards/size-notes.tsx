import { exact } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Banner } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import type { FormControls } from '../form/form-controls';
import type { Reading } from '../form/read-values';

interface SizeNotesProps {
  reading: Reading;
  /** Why the quantity blocks Save. */
  error?: string;
  isSettled: boolean;
  pricesCurrency?: string;
  controls: FormControls;
}

export function SizeNotes({ reading, error, isSettled, pricesCurrency, controls }: SizeNotesProps) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const { size, account } = reading;
  const { currency } = account;
  const exceedsAccount = isSettled && !error && size && exact(size.positionValue).gt(account.accountSize);
  const isOnOldAccount = account.accountSize !== settings.accountSize || currency !== settings.currency;
  const value = format.money(size?.positionValue ?? null, currency);
  const multiple = format.ratio(size?.accountMultiple ?? null);
  const current = format.money(settings.accountSize, settings.currency);
  return (
    <>
      {error ? (
        <View ref={controls.focus.refFor('quantity')} collapsable={false}>
          <Banner kind="error" message={error} testID="quantity-error" />
        </View>
      ) : null}
      {exceedsAccount && (
        <Banner
          kind="warning"
          testID="position-warning"
          message={t`This position is larger than the account: ${value}, or ${multiple}× its size.`}
        />
      )}
      {isOnOldAccount && (
        <Banner
          kind="neutral"
          message={t`This plan keeps the account size that it was made with. Settings now has ${current}.`}
          action={{ label: t`Re-size`, onPress: () => controls.set({ resized: true }) }}
        />
      )}
      {pricesCurrency && pricesCurrency !== currency ? (
        <Banner
          kind="warning"
          message={t`These prices were in ${pricesCurrency} and now count as ${currency}. Nothing was converted.`}
        />
      ) : null}
    </>
  );
}
