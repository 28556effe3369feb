import { needsRate, portionOfOpen } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { AmountField, ChipRow, FieldCell, FieldRow, FilterChip, TextField } from '@/components';
import { RateField } from '@/domain/currency/rate-field';
import { TagChips } from '@/domain/labels/label-chips';
import { FeeField } from '@/domain/trade/fee-field';
import { textProps } from '@/domain/trade/form-reader';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { FillPreview } from './fill-preview';
import { SheetFrame, TimeField } from './sheet-frame';
import type { FillRequest, SheetRequest } from './sheet-store';
import { type FillForm, useFillForm } from './use-fill-form';
import type { TradeSheetProps } from './use-sheet-save';

const PORTIONS = [25, 50, 100];

function Portions({ fill: { form, trade, values } }: { fill: FillForm }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <ChipRow>
      {PORTIONS.map((percent) => {
        const portion = format.typed(portionOfOpen(trade, percent));
        return (
          <FilterChip
            key={percent}
            label={percent === 100 ? t`All` : format.percent(percent)}
            selected={values.quantity === portion}
            disabled={portion === '0'}
            onPress={() => {
              haptics.select();
              form.setFieldValue('quantity', portion);
            }}
          />
        );
      })}
    </ChipRow>
  );
}

interface FillSheetProps extends TradeSheetProps {
  request: FillRequest;
  onOpenOther: (request: SheetRequest) => void;
}

export function FillSheet({ request, onOpenOther, ...sheet }: FillSheetProps) {
  const { t } = useLingui();
  const fill = useFillForm(request, sheet);
  const { form, task, trade, values, closes, errors, isUrgent, refusal } = fill;
  const priceInput = useRef<TextInput>(null);
  const quantityInput = useRef<TextInput>(null);
  const feeInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);
  const isNoteOnly = task.priceLabel === null;
  const takesQuantity = task.fixedQuantity === undefined;
  const takesNote = closes || isNoteOnly;
  const digits = Math.max(9, values.price.length + 1, values.quantity.length);

  function submit(): Promise<void> {
    const inputs = [
      errors.price && priceInput,
      errors.quantity && quantityInput,
      errors.fee && feeInput,
      errors.note && noteInput,
    ];
    inputs.find((input) => typeof input === 'object')?.current?.focus();
    return form.handleSubmit();
  }

  const misdated =
    refusal?.code === 'fillInFuture' && trade.executions.find(({ id }) => id === refusal.executionId);
  const fee = (
    <form.Field name="fee">
      {(field) => (
        <FeeField
          ref={feeInput}
          testID="sheet-fee"
          currency={trade.currency}
          {...textProps(field, errors.fee, isUrgent)}
          value={fill.shownFee}
        />
      )}
    </form.Field>
  );
  return (
    <SheetFrame
      save={fill.save}
      title={task.title}
      subtitle={task.subtitle}
      testID="fill-sheet"
      isDirty={fill.isDirty}
      obstacle={fill.obstacle}
      remedy={
        misdated
          ? { label: t`Correct its date`, onPress: () => onOpenOther({ kind: 'correct', fill: misdated }) }
          : undefined
      }
      other={fill.remove && { label: t`Remove fill`, onPress: fill.remove }}
      submit={{ label: closes ? t`Close trade` : task.submitLabel, onPress: submit }}
    >
      {!isNoteOnly && (
        <>
          <View className="gap-1.5">
            <FieldRow>
              <FieldCell digits={digits}>
                <form.Field name="price">
                  {(field) => (
                    <AmountField
                      ref={priceInput}
                      selectTextOnFocus={task.start.price !== undefined}
                      autoFocus={task.start.price === undefined}
                      label={task.priceLabel ?? ''}
                      testID="sheet-price"
                      currency={trade.priceCurrency}
                      returnKeyType="next"
                      onSubmitEditing={() => (takesQuantity ? quantityInput : noteInput).current?.focus()}
                      {...textProps(field, errors.price, isUrgent)}
                    />
                  )}
                </form.Field>
              </FieldCell>
              <FieldCell digits={digits}>
                {takesQuantity ? (
                  <form.Field name="quantity">
                    {(field) => (
                      <AmountField
                        ref={quantityInput}
                        selectTextOnFocus={task.start.quantity !== undefined}
                        label={t`Quantity`}
                        testID="sheet-quantity"
                        {...textProps(field, errors.quantity, isUrgent)}
                      />
                    )}
                  </form.Field>
                ) : (
                  fee
                )}
              </FieldCell>
            </FieldRow>
            {task.preview === 'exit' && takesQuantity && <Portions fill={fill} />}
          </View>
          {needsRate(trade) && (
            <form.Field name="rate">
              {({ state, handleChange, handleBlur }) => (
                <RateField
                  selectTextOnFocus
                  pair={trade}
                  testID="sheet-rate"
                  value={fill.shownRate}
                  onChange={handleChange}
                  onBlur={handleBlur}
                  error={isUrgent || state.meta.isBlurred ? errors.rate : undefined}
                />
              )}
            </form.Field>
          )}
          <FillPreview fill={fill} />
        </>
      )}
      {(takesNote || fill.hasTypedNote) && (
        <form.Field name="note">
          {(field) => (
            <TextField
              ref={noteInput}
              multiline
              label={t`Why did you close?`}
              hint={takesNote ? undefined : t`Only an exit that closes the trade keeps a note`}
              testID="sheet-note"
              {...textProps(field, errors.note, isUrgent)}
            />
          )}
        </form.Field>
      )}
      {(closes || values.tags) && (
        <form.Field name="tags">
          {({ state, handleChange }) => (
            <TagChips saves="withForm" value={state.value ?? fill.tagsSeen} onChange={handleChange} />
          )}
        </form.Field>
      )}
      {!isNoteOnly && takesQuantity && fee}
      {!isNoteOnly && (
        <form.Field name="at">
          {(field) => <TimeField field={field} held={task.start.at} error={errors.at} />}
        </form.Field>
      )}
    </SheetFrame>
  );
}
