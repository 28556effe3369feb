import { type Trade, type TradeLog, portionOfOpen } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AmountField,
  Banner,
  Button,
  ChipRow,
  DateTimeField,
  FieldCell,
  FieldError,
  FieldRow,
  FilterChip,
  Sheet,
  TextField,
  confirmDiscard,
  shieldTaps,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { FillPreview } from './fill-preview';
import type { SheetStore } from './sheet-store';
import { type FillForm, type FillFormOptions, useFillForm } from './use-fill-form';

const PORTIONS = [25, 50, 100];

function Portions({ form }: { form: FillForm }) {
  const { t } = useLingui();
  const format = useFormat();
  const quantity = form.field('quantity');
  return (
    <ChipRow>
      {PORTIONS.map((percent) => {
        const portion = format.typed(portionOfOpen(form.trade, percent));
        return (
          <FilterChip
            key={percent}
            label={percent === 100 ? t`All` : format.percent(percent)}
            selected={quantity.value === portion}
            disabled={portion === '0'}
            onPress={() => {
              haptics.select();
              quantity.onChangeText(portion);
            }}
          />
        );
      })}
    </ChipRow>
  );
}

function TimeField({ form }: { form: FillForm }) {
  const { t } = useLingui();
  const [openedAt] = useState(() => new Date().toISOString());
  const { value, error, onChangeText } = form.field('at');
  return (
    <DateTimeField
      label={t`Date and time`}
      testID="sheet-time"
      value={value || (form.task.start.at ?? openedAt)}
      onChange={onChangeText}
      error={error}
    />
  );
}

function FillSheet({ isOpen, ...options }: FillFormOptions & { isOpen: boolean }) {
  const { t } = useLingui();
  const form = useFillForm(options);
  const { task, trade, values, closes } = form;
  const priceInput = useRef<TextInput>(null);
  const quantityInput = useRef<TextInput>(null);
  const feeInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);
  const isNoteOnly = task.priceLabel === null;
  const takesQuantity = task.fixedQuantity === undefined;
  const takesNote = closes || isNoteOnly;
  // The price and the quantity share a line, so their errors get the full width beneath it.
  const { error: priceError, ...price } = form.field('price');
  const { error: quantityError, ...quantity } = form.field('quantity');

  // A phone's Back reaches the sheet, but a browser's leaves the whole screen.
  const navigation = useNavigation();
  usePreventRemove(isOpen && form.isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function submit(): Promise<void> {
    const inputs = { price: priceInput, quantity: quantityInput, fee: feeInput, note: noteInput, at: null };
    if (form.firstFault) inputs[form.firstFault]?.current?.focus();
    await form.submit();
  }

  const fee = (
    <AmountField
      ref={feeInput}
      label={t`Fee (optional)`}
      testID="sheet-fee"
      currency={trade.currency}
      {...form.field('fee')}
    />
  );
  return (
    <Sheet
      open={isOpen}
      onClose={() => {
        shieldTaps();
        options.onDone();
      }}
      title={task.title}
      subtitle={task.subtitle}
      dirty={form.isDirty}
      testID="fill-sheet"
      footer={
        <>
          {form.failure ? <Banner kind="error" testID="sheet-failure" message={form.failure} /> : null}
          <View className="flex-row flex-wrap gap-2">
            {form.remove && (
              <Button variant="dangerTinted" className="grow" label={t`Remove fill`} onPress={form.remove} />
            )}
            <Button
              className="max-w-full grow"
              testID="sheet-submit"
              label={closes ? t`Close trade` : task.submitLabel}
              onPress={submit}
            />
          </View>
        </>
      }
    >
      {task.priceLabel !== null && (
        <>
          <View className="gap-1.5">
            <FieldRow>
              <FieldCell digits={Math.max(8, values.price.length)}>
                <AmountField
                  ref={priceInput}
                  selectTextOnFocus={task.start.price !== undefined}
                  autoFocus={task.start.price === undefined}
                  label={task.priceLabel}
                  testID="sheet-price"
                  currency={trade.currency}
                  invalid={Boolean(priceError)}
                  returnKeyType="next"
                  onSubmitEditing={() => (takesQuantity ? quantityInput : noteInput).current?.focus()}
                  {...price}
                />
              </FieldCell>
              <FieldCell digits={Math.max(8, values.quantity.length)}>
                {takesQuantity ? (
                  <AmountField
                    ref={quantityInput}
                    selectTextOnFocus={task.start.quantity !== undefined}
                    label={t`Quantity`}
                    testID="sheet-quantity"
                    invalid={Boolean(quantityError)}
                    {...quantity}
                  />
                ) : (
                  fee
                )}
              </FieldCell>
            </FieldRow>
            {priceError ? <FieldError>{priceError}</FieldError> : null}
            {quantityError ? <FieldError>{quantityError}</FieldError> : null}
            {task.preview === 'exit' && takesQuantity && <Portions form={form} />}
          </View>
          <FillPreview form={form} />
        </>
      )}
      {(takesNote || form.hasTypedNote) && (
        <TextField
          ref={noteInput}
          multiline
          label={t`Why did you close?`}
          hint={takesNote ? undefined : t`Only an exit that closes the trade keeps a note`}
          testID="sheet-note"
          {...form.field('note')}
        />
      )}
      {!isNoteOnly && takesQuantity && fee}
      {!isNoteOnly && <TimeField form={form} />}
    </Sheet>
  );
}

export function FillSheetHost({ sheets, trade, log }: { sheets: SheetStore; trade: Trade; log: TradeLog }) {
  const { sheet, isOpen, hide } = useStore(sheets);
  return (
    sheet && <FillSheet key={sheet.fillId} {...sheet} trade={trade} log={log} isOpen={isOpen} onDone={hide} />
  );
}
