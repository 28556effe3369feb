import {
  type Execution,
  type FillEdit,
  type Split,
  type Trade,
  type TradeCorrection,
  addsUnits,
  isSameJson,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { type TypedRate, typedRateOf } from '@/domain/currency/typed-rate';
import { formReader } from '@/domain/trade/form-reader';
import type { Format } from '@/i18n/use-format';

/** The text of one fill's fields, as it was traded. `key` is its execution's id, or a new one. */
export interface TypedFill {
  key: string;
  adds: boolean;
  price: string;
  quantity: string;
  fee: string;
  rate: TypedRate;
  at: string;
}

type TypedSplit = Pick<Split, 'id' | 'at' | 'newUnits' | 'oldUnits'>;

export interface CorrectionValues {
  ticker: string;
  closeNote: string;
  fills: TypedFill[];
  splits: TypedSplit[];
}

const FILL_FIELDS = ['price', 'quantity', 'fee', 'rate', 'at'] as const;
type FillField = (typeof FILL_FIELDS)[number];
export type CorrectionPlace = 'ticker' | 'closeNote' | `${FillField | 'newUnits' | 'oldUnits'}-${number}`;

function typedFill(fill: Execution, trade: Trade, format: Format): TypedFill {
  return {
    key: fill.id,
    adds: addsUnits(fill),
    price: format.typed(fill.traded.price, trade.priceCurrency),
    quantity: format.typed(fill.traded.quantity),
    fee: fill.fee === '0' ? '' : format.typed(fill.fee, trade.currency),
    rate: typedRateOf(fill.rate, trade, format.locale),
    at: fill.at,
  };
}

export function valuesOf(trade: Trade, format: Format): CorrectionValues {
  const fills = trade.executions.map((fill) => typedFill(fill, trade, format));
  const splits = trade.splits.map(({ id, at, newUnits, oldUnits }) => ({
    id,
    at,
    newUnits: format.typed(newUnits),
    oldUnits: format.typed(oldUnits),
  }));
  return { ticker: trade.ticker, closeNote: trade.closeNote ?? '', fills, splits };
}

/** An entry starts at the first fill's time and an exit at the last one's, where each is sure to fit. */
export function blankFill(key: string, adds: boolean, trade: Trade, format: Format): TypedFill {
  const like = trade.executions[adds ? 0 : trade.executions.length - 1]!;
  return { ...typedFill(like, trade, format), key, adds, price: '', quantity: '', fee: '' };
}

const editOf = (fill: Execution): FillEdit => {
  const { id, traded, fee, rate, at } = fill;
  return { id, adds: addsUnits(fill), ...traded, fee, rate, at };
};

/**
 * Lays what the user changed since `start` over the trade as it now is, so that a correction made meanwhile
 * on another device survives. `isContested` says that both changed one value.
 */
export function readCorrection(
  values: CorrectionValues,
  start: CorrectionValues,
  trade: Trade,
  format: Format,
) {
  const read = formReader<CorrectionPlace>(format);
  const current = valuesOf(trade, format);
  let isContested = false;

  const typed = values.fills.flatMap((fill, index): FillEdit[] => {
    const seen = start.fills.find(({ key }) => key === fill.key);
    const held = trade.executions.find(({ id }) => id === fill.key);
    const changed = FILL_FIELDS.filter((field) => !seen || !isSameJson(fill[field], seen[field]));
    if (!held && changed.length === 0) return [];
    const now = current.fills.find(({ key }) => key === fill.key);
    isContested ||= changed.some((field) => seen && !isSameJson(now?.[field], seen[field]));

    const edit = {
      price: read.amount(`price-${index}`, fill.price, t`Enter the price`),
      quantity: read.amount(`quantity-${index}`, fill.quantity, t`Enter the quantity`),
      fee: read.fee(`fee-${index}`, fill.fee),
      rate: read.rate(`rate-${index}`, fill.rate, trade),
      at: read.time(`at-${index}`, fill.at),
    };
    if (!held) return [{ ...edit, adds: fill.adds }];
    return [{ ...editOf(held), ...Object.fromEntries(changed.map((field) => [field, edit[field]])) }];
  });
  const arrived = trade.executions.filter(({ id }) => !start.fills.some(({ key }) => key === id));

  const texts = (['ticker', 'closeNote'] as const).filter((field) => values[field] !== start[field]);
  isContested ||= texts.some((field) => current[field] !== start[field]);
  const changesSplits = !isSameJson(values.splits, start.splits);
  isContested ||= changesSplits && !isSameJson(current.splits, start.splits);
  const readSplit = ({ at, newUnits, oldUnits }: TypedSplit, index: number) => ({
    at,
    newUnits: read.amount(`newUnits-${index}`, newUnits, t`Enter a number`),
    oldUnits: read.amount(`oldUnits-${index}`, oldUnits, t`Enter a number`),
  });
  const correction: TradeCorrection = {
    splits: changesSplits ? values.splits.map(readSplit) : undefined,
    fills: [...typed, ...arrived.map(editOf)],
    ...Object.fromEntries(texts.map((field) => [field, values[field]])),
  };
  return { correction, read, isContested };
}
