import type { RiskLevels } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  AmountField,
  FieldError,
  IconButton,
  OneLineText,
  Text,
  type TextFieldProps,
  useTextScale,
  useTrailing,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { shortSymbol } from './level-words';
import { type TargetWidths, shownTarget, targetWidths } from './target-widths';
import type { TypedTarget } from './typed-target';

export type TargetPart = 'price' | 'r' | 'weight';

const CHARACTER_WIDTH = 9.5;
/** A dense field's border, padding and the gap before its unit. */
const FIELD_FRAME = 18;
const GAP = 4;
const CAPTION_CHARACTER_WIDTH = 7;
const NAME_WIDTH = 68;
const HEADING_MARGINS = 72;

interface TargetFieldsProps {
  /** From 0. Names the fields, and gives the test ids `target-price-N`, `target-r-N` and `target-weight-N`. */
  index: number;
  value: TypedTarget;
  onChange: (change: Partial<TypedTarget>) => void;
  /** Null until the entry and the stop are valid. For a trade, the stop is its `initialStop`. */
  levels: RiskLevels | null;
  /** Of the prices. */
  currency: string;
  /** Beside the name: "30 shares". */
  caption?: string;
  /** At the right end of that line: what the target books. */
  figure?: string;
  widths?: TargetWidths;
  priceError?: string;
  weightError?: string;
  onRemove?: () => void;
  /** Extra props for each input, such as its ref and what the return key does. */
  inputProps?: (part: TargetPart) => Partial<Omit<TextFieldProps, 'value' | 'onChangeText'>>;
  /** Notes and offers, beneath the fields. */
  children?: ReactNode;
}

type HeadingProps = Pick<TargetFieldsProps, 'index' | 'caption' | 'figure'> & { characters: number };

function TargetHeading({ index, caption, figure, characters }: HeadingProps) {
  const { t } = useLingui();
  const place = index + 1;
  const room = (useWindowDimensions().width - HEADING_MARGINS) / useTextScale();
  const isStacked = NAME_WIDTH + characters * CAPTION_CHARACTER_WIDTH > room;
  const details = {
    variant: 'caption',
    tone: 'muted',
    testID: `target-units-${index}`,
    children: caption,
  } as const;
  return (
    <View accessible className="px-1">
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption" className="font-semibold">{t`Target ${place}`}</Text>
        {!isStacked && <Text tabular className="shrink" {...details} />}
        {figure ? (
          <Text
            variant="caption"
            tone="gain"
            tabular
            className="ml-auto font-semibold"
            testID={`target-pnl-${index}`}
          >
            {figure}
          </Text>
        ) : null}
      </View>
      {isStacked && caption ? <OneLineText {...details} /> : null}
    </View>
  );
}

/** One target on one row: a price or an R multiple, either of which fills the other, and a weight. */
export function TargetFields({
  index,
  value,
  onChange,
  levels,
  currency,
  caption,
  figure,
  widths,
  priceError,
  weightError,
  onRemove,
  inputProps,
  children,
}: TargetFieldsProps) {
  const { t } = useLingui();
  const format = useFormat();
  const scale = useTextScale();
  const [isTypingR, setTypingR] = useState(false);
  const place = index + 1;
  const isInR = value.r !== null;
  // A keystroke redraws its own field at once, and the one that follows from it a moment later.
  const shown = shownTarget(useTrailing(value), levels, format, currency);
  const priceText = isInR ? shown.price : value.price;
  const rText = isTypingR ? (value.r ?? shown.r) : shown.r;

  const columns = widths ?? targetWidths([value], levels, format);
  const widthOf = (characters: number) => FIELD_FRAME + characters * CHARACTER_WIDTH * scale;
  const prefix = shortSymbol(currency, format);
  const [rWidth, weightWidth] = [widthOf(columns.r + 1.2), widthOf(columns.weight + 1.5)];
  const rProps = inputProps?.('r');
  return (
    <View className="gap-1">
      <TargetHeading
        {...{ index, caption, figure }}
        characters={columns.heading ?? `${caption ?? ''}${figure ?? ''}`.length}
      />
      <View className="flex-row items-start">
        <View className="min-w-0 flex-1 flex-row flex-wrap gap-1">
          <View
            className="min-w-0 shrink grow-[3]"
            style={{ flexBasis: widthOf(columns.price + (prefix ? 1.1 : 0)) }}
          >
            <AmountField
              dense
              hideLabel
              label={t`Target ${place} price`}
              placeholder={t`Price`}
              testID={`target-price-${index}`}
              currency={currency}
              prefix={prefix}
              value={priceText}
              onChangeText={(text) => onChange({ price: text, r: null })}
              invalid={Boolean(priceError) && !isInR}
              {...inputProps?.('price')}
            />
          </View>
          <View
            className="min-w-0 shrink grow-[2] flex-row flex-wrap gap-1"
            style={{ flexBasis: rWidth + GAP + weightWidth + 1 }}
          >
            <View className="min-w-0 shrink grow" style={{ flexBasis: rWidth }}>
              <AmountField
                dense
                hideLabel
                selectTextOnFocus
                label={t`Target ${place} R multiple`}
                testID={`target-r-${index}`}
                suffix="R"
                inputClassName="text-right"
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
            </View>
            <View className="min-w-0 shrink grow" style={{ flexBasis: weightWidth }}>
              <AmountField
                dense
                hideLabel
                selectTextOnFocus
                label={t`Target ${place} weight`}
                testID={`target-weight-${index}`}
                suffix="%"
                inputClassName="text-right"
                value={value.weight}
                onChangeText={(weight) => onChange({ weight })}
                invalid={Boolean(weightError)}
                {...inputProps?.('weight')}
              />
            </View>
          </View>
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            className="-mr-3.5 mt-0.5"
            label={t`Remove target ${place}`}
            testID={`remove-target-${index}`}
            onPress={onRemove}
          />
        )}
      </View>
      {priceError ? <FieldError>{priceError}</FieldError> : null}
      {weightError ? <FieldError>{weightError}</FieldError> : null}
      {children}
    </View>
  );
}
