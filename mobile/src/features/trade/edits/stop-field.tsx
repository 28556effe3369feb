import type { RiskedTrade, TradeLog } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountField, FieldError, Text, useTextWidth } from '@/components';
import { messageAt } from '@/domain/plan/field-problems';
import { exposureFigure } from '@/domain/trade/exposure';
import { useFormat } from '@/i18n/use-format';
import { type EditForm, useAdjusted, useEditReading } from './edit-form';
import { useInlineEdits } from './use-inline-edits';

const FRAME_WIDTH = 60;
const CHARACTER_WIDTH = 9.5;

interface StopFieldProps {
  trade: RiskedTrade;
  log: TradeLog;
  form: EditForm;
  /** Buttons to the right of the field, and of the line beneath it. */
  beside?: ReactNode;
  besideHint?: ReactNode;
}

/** The stop, typed where it is drawn, with what it would risk or lock in. */
export function StopField({ trade, log, form, beside, besideHint }: StopFieldProps) {
  const { t } = useLingui();
  const format = useFormat();
  const textWidth = useTextWidth();
  const edits = useInlineEdits(trade, form);
  const { values, problems, adjustment, changes } = useEditReading(form, trade);
  const adjusted = useAdjusted(log, adjustment);
  const saved = format.typed(trade.stop, trade.priceCurrency);
  const symbol = format.currencySymbol(trade.priceCurrency);
  const problem = messageAt(problems, 'stop');

  const shown = changes.stop === undefined ? trade : adjusted;
  const exposure = shown && exposureFigure(shown, format);
  const hint = shown?.isPastStop
    ? t`The last fill is already past this stop`
    : exposure && `${exposure.label} ${exposure.value} · ${exposure.caption}`;
  return (
    <form.Field name="stop">
      {({ state, handleBlur }) => {
        const error = state.meta.isBlurred || values.failure ? problem : undefined;
        return (
          <View className="gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <View
                className="min-w-0 shrink grow-[100]"
                style={{
                  flexBasis: textWidth(FRAME_WIDTH + (symbol.length + saved.length) * CHARACTER_WIDTH),
                }}
              >
                <AmountField
                  dense
                  hideLabel
                  selectTextOnFocus
                  label={t`Stop price`}
                  testID="trade-stop"
                  currency={trade.priceCurrency}
                  prefix={
                    <Text variant="caption" tone="muted" className="pr-0.5 font-medium">
                      {t`Stop`} <Text tone="muted">{symbol}</Text>
                    </Text>
                  }
                  inputClassName="font-semibold"
                  value={state.value ?? saved}
                  invalid={error !== undefined}
                  onChangeText={(text) => edits.type('stop', text)}
                  onBlur={() => state.value !== undefined && handleBlur()}
                  onSubmitEditing={() => void edits.save()}
                />
              </View>
              {beside}
            </View>
            <View className="flex-row flex-wrap items-start justify-between gap-x-2">
              {error ? (
                <FieldError>{error}</FieldError>
              ) : (
                <Text
                  variant="caption"
                  tabular
                  tone={shown?.isPastStop ? 'warning' : 'muted'}
                  testID="stop-exposure"
                  className="shrink px-1"
                >
                  {hint ?? ' '}
                </Text>
              )}
              {besideHint}
            </View>
          </View>
        );
      }}
    </form.Field>
  );
}
