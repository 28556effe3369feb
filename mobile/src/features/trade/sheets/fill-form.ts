import { type Decimal, type Trade, parseAmount, takesLastUnit } from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordAmountProblem } from '@/components';
import type { Format } from '@/i18n/use-format';
import type { JournalRefusal } from '@/storage/journal';
import type { FillInput, FillTask } from './fill-task';

/** The text of a sheet's fields. `at` is an instant, or empty while the user has not changed it. */
export type FillValues = Record<keyof FillInput, string>;
export type FillField = keyof FillValues;
export type FillErrors = Partial<Record<FillField, string>>;

export function startingValues({ start }: FillTask, format: Format): FillValues {
  const typed = (amount: Decimal = '') => format.typed(amount);
  return {
    price: typed(start.price),
    quantity: typed(start.quantity),
    fee: start.fee === '0' ? '' : typed(start.fee),
    at: '',
    note: start.note ?? '',
  };
}

export function closesTrade(task: FillTask, values: FillValues, trade: Trade, locale: string): boolean {
  return (
    task.exits === true && takesLastUnit(trade, task.fixedQuantity ?? parseAmount(values.quantity, locale))
  );
}

/** The input, or null with the fields that could not be read. */
export function readFill(
  task: FillTask,
  values: FillValues,
  format: Format,
): { input: FillInput | null; errors: FillErrors } {
  const errors: FillErrors = {};
  const missing = { price: t`Enter the price`, quantity: t`Enter the quantity`, fee: undefined };
  const amount = (field: keyof typeof missing): Decimal => {
    const reading = format.read(values[field]);
    if (reading.ok) return reading.value;
    const error = reading.problem === 'empty' ? missing[field] : wordAmountProblem(reading, format.locale);
    if (error && task.priceLabel !== null) errors[field] = error;
    return '0';
  };
  const input = {
    price: amount('price'),
    quantity: task.fixedQuantity ?? amount('quantity'),
    fee: amount('fee'),
    at: values.at || undefined,
    note: values.note,
  };
  return { input: Object.keys(errors).length === 0 ? input : null, errors };
}

const FIELD_AT_FAULT: Partial<Record<JournalRefusal['code'], FillField>> = {
  priceNotPositive: 'price',
  quantityNotPositive: 'quantity',
  exitTooLarge: 'quantity',
  timeInFuture: 'at',
  timeBeforeEntry: 'at',
  timeBeforeLastFill: 'at',
  entryAfterFill: 'at',
  noteRequired: 'note',
  noteTooLong: 'note',
};

/** Undefined for a refusal that is about the whole sheet. */
export function fieldAtFault({ code }: JournalRefusal): FillField | undefined {
  return FIELD_AT_FAULT[code];
}
