import { useLingui } from '@lingui/react/macro';
import { Platform, View } from 'react-native';
import { Banner, Button, FitText, type Tone } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { Reading } from '../form/read-values';

const SHORT_FIGURE = 7;

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  testID: string;
}

/** A long figure takes width from the others before it has to shrink. */
function Figure({ label, value, tone, testID }: FigureProps) {
  return (
    <View
      accessible
      role={Platform.OS === 'web' ? 'group' : undefined}
      aria-label={`${label}, ${value}`}
      style={{ flex: Math.max(SHORT_FIGURE, value.length), minWidth: 0 }}
    >
      <FitText variant="caption" tone="muted">
        {label}
      </FitText>
      <FitText variant="title" tone={tone} testID={testID}>
        {value}
      </FitText>
    </View>
  );
}

interface ReadoutProps {
  reading: Reading;
  /** Why the last Save stored nothing. */
  failure: string | null;
  onSave: () => Promise<void>;
}

/** Stays above the keyboard, with Save under the thumb. */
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
      <View className="flex-row gap-2 px-1">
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
          <FitText variant="caption" tone="muted" testID="readout-at-risk">
            {t`At risk ${atRisk}`}
          </FitText>
          <FitText variant="caption" tone="muted" testID="readout-position">
            {share ? t`Position ${value} · ${share}` : t`Position ${value}`}
          </FitText>
        </View>
        <Button label={t`Save`} size="small" className="min-w-24 px-6" testID="save-plan" onPress={onSave} />
      </View>
    </>
  );
}
