import { parseAmount, steppedWeight } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { IconButton, AmountField, type AmountFieldProps, Text } from '@/components';

/** A weight to type, or to step by 5. */
export function WeightStepper(props: AmountFieldProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { label, value, onChangeText } = props;
  const stepper = (way: 1 | -1) => {
    const next = steppedWeight(parseAmount(value, format.locale), way);
    return (
      <IconButton
        variant="plain"
        tone="accent"
        icon={way > 0 ? 'add' : 'remove'}
        label={way > 0 ? t`Raise: ${label}` : t`Lower: ${label}`}
        className={way > 0 ? '-ml-1.5 -mr-3' : '-ml-3 -mr-1.5'}
        disabled={next === null}
        onPress={() => {
          haptics.select();
          if (next !== null) onChangeText(next);
        }}
      />
    );
  };
  return (
    <AmountField
      hideLabel
      selectTextOnFocus
      inputClassName="text-center"
      prefix={stepper(-1)}
      suffix={
        <>
          <Text tone="muted">%</Text>
          {stepper(1)}
        </>
      }
      {...props}
    />
  );
}
