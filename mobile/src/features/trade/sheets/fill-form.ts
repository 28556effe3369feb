import {
  type Command,
  type CommandResult,
  type Decimal,
  type Refusal,
  type Trade,
  parseAmount,
  takesLastUnit,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordAmountProblem } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import type { FillInput, FillTask } from './fill-task';

/** The text of a sheet's fields. `at` is an instant, or empty while the user has not changed it. */
export type FillValues = Record<keyof FillInput, string>;
export type FillField = keyof FillValues;
type FillErrors = Partial<Record<FillField, string>>;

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

function closesTrade(task: FillTask, values: FillValues, trade: Trade, locale: string): boolean {
  return (
    task.preview === 'exit' &&
    takesLastUnit(trade, task.fixedQuantity ?? parseAmount(values.quantity, locale))
  );
}

/** The input, or null with the fields that could not be read. */
function readFill(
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

const FIELD_AT_FAULT: Partial<Record<Refusal['code'], FillField>> = {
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

/** More typing cannot put these right, so they need not wait for the user to leave the field. */
const SHOWN_AT_ONCE: readonly Refusal['code'][] = ['exitTooLarge', 'noteTooLong'];

export interface FillSubject {
  task: FillTask;
  fillId: string;
  trade: Trade;
  /** Runs a command on a copy of the trade. */
  tryOut: (command: Command) => CommandResult;
}

/** Runs the real command on a copy, so that the preview is what will be stored. */
export function checkFill(values: FillValues, { task, fillId, trade, tryOut }: FillSubject, format: Format) {
  const { input, errors } = readFill(task, values, format);
  const command = input && task.command({ ...input, fillId });
  const result = command && tryOut(command);
  const refusal = result && !result.ok ? result.refusal : null;
  const field = refusal && FIELD_AT_FAULT[refusal.code];
  const refusalText = refusal && wordRefusal(refusal, trade, format);
  if (field && refusalText) errors[field] = refusalText;

  // The result shows before the note is written.
  const preview =
    input && field === 'note' ? tryOut(task.command({ ...input, fillId, note: task.title })) : result;
  return {
    /** Null while anything is wrong. */
    command: refusal ? null : command,
    closes: closesTrade(task, values, trade, format.locale),
    /** The trade as the fill would leave it. */
    after: preview?.ok ? preview.trade : null,
    errors,
    showsAtOnce: field === 'at' || (refusal !== null && SHOWN_AT_ONCE.includes(refusal.code)),
    /** A refusal that is about no one field. */
    obstacle: field ? null : refusalText,
  };
}
