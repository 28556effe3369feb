import { type RiskLevels, levelInR, roundTo } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import {
  IconButton,
  Touchable,
  AmountField,
  FieldError,
  FieldCell,
  FieldRow,
  TextField,
  type TextFieldProps,
  Text,
} from '@/components';
import { type TypedTarget, readTarget } from './typed-target';
import { WeightStepper } from './weight-stepper';

export type TargetPart = 'price' | 'r' | 'weight';

interface TargetFieldsProps {
  /** From 0. Names the fields, and gives the test ids `target-price-N`, `target-r-N` and `target-weight-N`. */
  index: number;
  value: TypedTarget;
  onChange: (change: Partial<TypedTarget>) => void;
  /** Null until the entry and the stop are valid. For a trade, the stop is its `initialStop`. */
  levels: RiskLevels | null;
  currency: string;
  /** Beside the name: "30 shares". */
  caption?: string;
  priceError?: string;
  /** Beneath the price's error. */
  priceRemedy?: ReactNode;
  weightError?: string;
  onRemove?: () => void;
  /** Offers to bring the weights to 100 here: see `restOfWeight`. */
  onGiveRest?: () => void;
  /** Extra props for each input, such as its ref and what the return key does. */
  inputProps?: (part: TargetPart) => Partial<Omit<TextFieldProps, 'value' | 'onChangeText'>>;
  /** Notes and offers, beneath the fields. */
  children?: ReactNode;
}

/** One target: a price or an R multiple, either of which fills the other, and a weight. Read it with `readTarget`. */
export function TargetFields({
  index,
  value,
  onChange,
  levels,
  currency,
  caption,
  priceError,
  priceRemedy,
  weightError,
  onRemove,
  onGiveRest,
  inputProps,
  children,
}: TargetFieldsProps) {
  const { t } = useLingui();
  const format = useFormat();
  const [isTypingR, setTypingR] = useState(false);
  const place = index + 1;
  const isInR = value.r !== null;
  const { price } = readTarget(value, levels, format.locale);
  const rOfPrice = levels && price !== null ? format.typed(roundTo(levelInR(levels, price), 2)) : null;
  const priceText = isInR ? format.typed(price ?? '') : value.price;
  const rText = (isTypingR ? (value.r ?? rOfPrice) : (rOfPrice ?? value.r)) ?? '';
  const rProps = inputProps?.('r');
  return (
    <View className="gap-2">
      <View className="-mb-2 min-h-11 flex-row items-center pl-1">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">{t`Target ${place}`}</Text>
          <Text variant="caption" tone="muted" tabular testID={`target-units-${index}`} className="shrink">
            {caption}
          </Text>
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            className="-mr-2"
            label={t`Remove target ${place}`}
            testID={`remove-target-${index}`}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldRow>
        <FieldCell digits={Math.max(7, priceText.length)} grow={3}>
          <AmountField
            hideLabel
            label={t`Target ${place} price`}
            placeholder={t`Price`}
            testID={`target-price-${index}`}
            currency={currency}
            value={priceText}
            onChangeText={(text) => onChange({ price: text, r: null })}
            invalid={Boolean(priceError) && !isInR}
            {...inputProps?.('price')}
          />
        </FieldCell>
        <FieldCell digits={Math.max(4, rText.length)}>
          <TextField
            hideLabel
            selectTextOnFocus
            inputMode="decimal"
            autoComplete="off"
            label={t`Target ${place} R multiple`}
            testID={`target-r-${index}`}
            placeholder={t`or in`}
            suffix="R"
            inputClassName="tabular-nums"
            value={rText}
            invalid={Boolean(priceError) && isInR}
            {...rProps}
            onChangeText={(text) => {
              setTypingR(true);
              onChange({ r: text });
            }}
            onBlur={(event) => {
              setTypingR(false);
              rProps?.onBlur?.(event);
            }}
          />
        </FieldCell>
      </FieldRow>
      {priceError ? <FieldError>{priceError}</FieldError> : null}
      {priceRemedy}
      <FieldRow>
        <FieldCell digits={12} grow={0}>
          <WeightStepper
            label={t`Target ${place} weight`}
            testID={`target-weight-${index}`}
            value={value.weight}
            onChangeText={(weight) => onChange({ weight })}
            invalid={Boolean(weightError)}
            {...inputProps?.('weight')}
          />
        </FieldCell>
        <FieldCell digits={3}>
          {onGiveRest ? (
            <Touchable testID={`give-rest-${index}`} onPress={onGiveRest} className="min-h-13 justify-center">
              <Text variant="caption" tone="accent" className="pl-1 font-semibold leading-tight">
                {t`Give the rest to this target`}
              </Text>
            </Touchable>
          ) : (
            <View aria-hidden className="min-h-13 justify-center pl-1">
              <Text variant="caption" tone="muted">{t`of the position`}</Text>
            </View>
          )}
        </FieldCell>
      </FieldRow>
      {weightError ? <FieldError>{weightError}</FieldError> : null}
      {children}
    </View>
  );
}
