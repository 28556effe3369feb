import {
  type Command,
  type CommandResult,
  type Decimal,
  type FeeRule,
  type Refusal,
  type Trade,
  feeUnder,
  parseAmount,
  takesLastUnit,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { type TypedRate, typedRateOf } from '@/domain/currency/typed-rate';
import { formReader } from '@/domain/trade/form-reader';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import type { FillInput, FillTask } from './fill-task';

/** The text of a sheet's fields. */
export interface FillValues {
  price: string;
  quantity: string;
  /** Each of these is null, or empty, until the user changes it. */
  fee: string | null;
  rate: TypedRate | null;
  at: string;
  tags: string[] | null;
  note: string;
}

export type FillField = Exclude<keyof FillValues, 'tags'>;

export function startingValues({ start }: FillTask, trade: Trade, format: Format): FillValues {
  return {
    price: start.price === undefined ? '' : format.typed(start.price, trade.priceCurrency),
    quantity: format.typed(start.quantity ?? ''),
    fee: null,
    rate: null,
    at: '',
    tags: null,
    note: start.note ?? '',
  };
}

export interface FillSubject {
  task: FillTask;
  fillId: string;
  trade: Trade;
  usualFee: FeeRule;
  tryOut: (command: Command) => CommandResult;
}

function readFill(values: FillValues, { task, trade, usualFee }: FillSubject, format: Format) {
  const read = formReader<FillField>(format);
  const amount = (field: 'price' | 'quantity', missing: string): Decimal =>
    task.priceLabel === null ? '0' : read.amount(field, values[field], missing);
  const price = amount('price', t`Enter the price`);
  const quantity = task.fixedQuantity ?? amount('quantity', t`Enter the quantity`);
  const rate = values.rate ? read.rate('rate', values.rate, trade) : (task.start.rate ?? trade.latestRate);
  const fee =
    values.fee === null
      ? (task.start.fee ?? feeUnder(usualFee, { price, quantity, rate }))
      : read.fee('fee', values.fee);
  const input: FillInput = {
    price,
    quantity,
    fee,
    rate,
    at: read.time('at', values.at || undefined),
    note: values.note,
  };
  return {
    input: read.isClean() ? input : null,
    errors: read.errors,
    shownFee: values.fee ?? (fee === '0' ? '' : format.typed(fee, trade.currency)),
    shownRate: values.rate ?? typedRateOf(rate, trade, format.locale),
  };
}

const FIELD_AT_FAULT: Partial<Record<Refusal['code'], FillField>> = {
  priceNotPositive: 'price',
  quantityNotPositive: 'quantity',
  exitTooLarge: 'quantity',
  rateRequired: 'rate',
  timeInFuture: 'at',
  timeInvalid: 'at',
  timeTooEarly: 'at',
  timeBeforeEntry: 'at',
  timeBeforeLastFill: 'at',
  timeBeforeSplit: 'at',
  entryAfterFill: 'at',
  noteRequired: 'note',
  noteTooLong: 'note',
};

/** More typing cannot put these right, so they need not wait for the user to leave the field. */
const SHOWN_AT_ONCE: readonly Refusal['code'][] = ['exitTooLarge', 'noteTooLong'];

export type FillCheck = ReturnType<typeof checkFill>;

/** Runs the real command on a copy, so that the preview is what will be stored. */
export function checkFill(values: FillValues, subject: FillSubject, format: Format) {
  const { task, fillId, trade, tryOut } = subject;
  const { input, errors, ...shown } = readFill(values, subject, format);
  const run = (change: Partial<FillInput>) => input && tryOut(task.command({ ...input, fillId, ...change }));
  const result = run({});
  const refusal = result && !result.ok ? result.refusal : null;
  const question = refusal?.code === 'sizeQuestion' ? refusal : null;
  const field = refusal && FIELD_AT_FAULT[refusal.code];
  const refusalText = refusal && !question ? wordRefusal(refusal, trade, format) : null;
  if (field && refusalText) errors[field] = refusalText;

  // The result shows before the note is written, or the size question is answered.
  const preview = question || field === 'note' ? run({ note: task.title, isWholePosition: false }) : result;
  const quantity = task.fixedQuantity ?? parseAmount(values.quantity, format.locale);
  return {
    ...shown,
    /** Null while anything is wrong. */
    input: refusalText ? null : input,
    refusal,
    closes: task.preview === 'exit' && takesLastUnit(trade, quantity),
    /** The trade as the fill would leave it. */
    after: preview?.ok ? preview.trade : null,
    errors,
    showsAtOnce: refusal !== null && SHOWN_AT_ONCE.includes(refusal.code),
    /** A refusal that is about no one field. */
    obstacle: field ? null : refusalText,
  };
}
