import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Banner, Button, Text, type Tone } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { Reading } from '../form/read-values';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  testID: string;
}

function Figure({ label, value, tone, testID }: FigureProps) {
  return (
    <View accessible className="min-w-14 shrink grow">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text tabular variant="title" tone={tone} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

interface ReadoutProps {
  reading: Reading;
  /** Why the last Save stored nothing. */
  failure: string | null;
  onSave: () => Promise<void>;
}

/** Stays above the keyboard, with Save under the thumb. Long figures wrap rather than shrink. */
export function Readout({ reading, failure, onSave }: ReadoutProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { size, whole, riskAmount } = reading;
  const { currency } = reading.account;
  const atRisk = format.money(size?.atRisk ?? null, currency);
  const value = format.money(size?.positionValue ?? null, currency);
  const share = size && format.percent(size.accountMultiple * 100, { places: 1 });
  return (
    <>
      {failure ? <Banner kind="error" message={failure} testID="save-failure" /> : null}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1 px-1">
        <Figure
          label={t`Quantity`}
          value={format.quantity(size?.quantity ?? null)}
          tone={size ? 'accent' : 'foreground'}
          testID="readout-quantity"
        />
        <Figure label={t`Risk`} value={format.money(riskAmount, currency)} testID="readout-risk" />
        <Figure
          label={t`Per unit`}
          value={format.price(size?.perUnitRisk ?? null, currency)}
          testID="readout-per-unit"
        />
        <Figure label={t`R:R`} value={format.ratio(whole?.sized.plannedRR ?? null)} testID="readout-rr" />
      </View>
      <View className="flex-row items-center gap-3 pl-1">
        <View className="min-w-0 flex-1">
          <Text tabular variant="caption" tone="muted" testID="readout-at-risk">
            {t`At risk ${atRisk}`}
          </Text>
          <Text tabular variant="caption" tone="muted" testID="readout-position">
            {share ? t`Position ${value} · ${share}` : t`Position ${value}`}
          </Text>
        </View>
        <Button label={t`Save`} size="small" className="min-w-24 px-6" testID="save-plan" onPress={onSave} />
      </View>
    </>
  );
}
