import { type TypedWeights, signOf, weightLeft, weightsTotal } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Text } from '@/components';
import { useFormat } from '@/i18n/use-format';

const FADE_PER_TARGET = 0.16;

/** The weights end to end, with their total and what is left. */
export function WeightBar({ weights }: { weights: TypedWeights }) {
  const { t } = useLingui();
  const format = useFormat();
  const rest = weightLeft(weights);
  const sign = signOf(rest);
  const total = format.percent(weightsTotal(weights));
  const gap = format.percent(rest.replace('-', ''));
  return (
    <View className="gap-2 px-1">
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {weights.map((weight, index) =>
          Number(weight) > 0 ? (
            <View
              key={index}
              className={sign < 0 ? 'bg-loss' : 'bg-accent'}
              style={{ flex: Number(weight), opacity: 1 - index * FADE_PER_TARGET }}
            />
          ) : null,
        )}
        {sign > 0 && <View className="bg-line" style={{ flex: Number(rest) }} />}
      </View>
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tabular className="font-semibold" testID="weights-total">
          {t`Total ${total}`}
        </Text>
        <Text variant="caption" tabular tone={sign === 0 ? 'muted' : 'warning'} testID="weights-left">
          {sign < 0 ? t`${gap} over` : t`${gap} left`}
        </Text>
      </View>
    </View>
  );
}
