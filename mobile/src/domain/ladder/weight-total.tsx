import {
  type Decimal,
  MAX_DECIMALS,
  type TypedWeights,
  restOfWeight,
  signOf,
  weightLeft,
  weightsTotal,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { FieldError, FilterChip, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';

const FADE_PER_TARGET = 0.16;
/** A rounded total would read 100% beside the error that says it is not. */
const EVERY_DIGIT = { places: MAX_DECIMALS };

interface WeightTotalProps {
  weights: TypedWeights;
  error?: string;
  /** The places of targets whose weight cannot change. */
  fixed?: readonly number[];
  onGiveRest: (index: number, weight: Decimal) => void;
}

/** The weights end to end, with their total. While that is not 100, one tap gives any target the difference. */
export function WeightTotal({ weights, error, fixed = [], onGiveRest }: WeightTotalProps) {
  const { t } = useLingui();
  const format = useFormat();
  const left = weightLeft(weights);
  const sign = signOf(left);
  const total = format.percent(weightsTotal(weights), EVERY_DIGIT);
  const gap = format.percent(left.replace('-', ''), EVERY_DIGIT);
  const offers = weights.flatMap((_, index) => {
    const rest = sign === 0 || fixed.includes(index) ? null : restOfWeight(weights, index);
    return rest === null ? [] : [{ index, rest }];
  });
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-3 px-1">
        <View aria-hidden className="h-1.5 min-w-12 grow flex-row gap-0.5 overflow-hidden rounded-full">
          {weights.map((weight, index) =>
            Number(weight) > 0 ? (
              <View
                key={index}
                className={sign < 0 ? 'bg-loss' : 'bg-accent'}
                style={{ flex: Number(weight), opacity: 1 - index * FADE_PER_TARGET }}
              />
            ) : null,
          )}
          {sign > 0 && <View className="bg-line" style={{ flex: Number(left) }} />}
        </View>
        <Text
          variant="caption"
          tabular
          tone={sign === 0 ? 'muted' : 'warning'}
          className="shrink"
          testID="weights-total"
        >
          {sign === 0
            ? t`Total ${total}`
            : sign > 0
              ? t`Total ${total}, ${gap} left`
              : t`Total ${total}, ${gap} over`}
        </Text>
      </View>
      {error ? <FieldError testID="weights-error">{error}</FieldError> : null}
      {offers.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-1 pl-1">
          <Text variant="caption" tone="muted" className="pr-1">
            {sign > 0 ? t`Give the rest to target` : t`Take the excess from target`}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-x-1">
            {offers.map(({ index, rest }) => {
              const place = index + 1;
              const weight = format.percent(rest, EVERY_DIGIT);
              return (
                <FilterChip
                  key={index}
                  label={format.count(place)}
                  accessibilityLabel={t`Make target ${place} ${weight}`}
                  testID={`give-rest-${index}`}
                  onPress={() => onGiveRest(index, rest)}
                />
              );
            })}
          </View>
        </View>
      )}
    </View>
  );
}
