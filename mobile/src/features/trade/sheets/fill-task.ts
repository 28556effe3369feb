import {
  type Command,
  type Decimal,
  type ExecutionKind,
  type Money,
  type Price,
  type Trade,
  activate,
  addCloseNote,
  addsUnits,
  closeTrade,
  correctFill,
  markHit,
  partialExit,
  scaleIn,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordUnits } from '@/domain/ladder/level-words';
import type { Format } from '@/i18n/use-format';
import { wordFill } from '../trade-words';
import type { FillRequest } from './sheet-store';

/** A sheet's fields, once read. */
export interface FillInput {
  price: Price;
  quantity: Decimal;
  fee: Money;
  rate: Decimal;
  /** Left out unless the user changed the time. */
  at?: string;
  note: string;
  isWholePosition?: boolean;
}

/** What sets one sheet apart from the others. */
export interface FillTask {
  title: string;
  subtitle: string;
  /** Null for the sheet that takes only a note. */
  priceLabel: string | null;
  /** Set where the user does not choose the quantity. */
  fixedQuantity?: Decimal;
  /** The kind of a new fill, whose price is queried if it looks mistyped. */
  records?: ExecutionKind;
  /** A new exit, which may take the last unit; or the position, or what is realized, after the change. */
  preview: 'exit' | 'position' | 'realized';
  /** With no fee given, the usual one follows the price and the quantity. */
  start: Partial<FillInput>;
  submitLabel: string;
  doneMessage: string;
  command: (input: FillInput & { fillId: string }) => Command;
}

/** What differs from the start, so that a correction leaves the rest as it now is. */
export function changedFrom(start: Partial<FillInput>, input: FillInput): Partial<FillInput> {
  const fields = ['price', 'quantity', 'fee', 'rate', 'at'] as const;
  const changed = fields.filter((field) => input[field] !== undefined && input[field] !== start[field]);
  return Object.fromEntries(changed.map((field) => [field, input[field]]));
}

export function fillTask(request: FillRequest, trade: Trade, format: Format): FillTask {
  const { ticker, priceCurrency } = trade;
  const units = (quantity: Decimal) => wordUnits(quantity, trade.assetClass, format);
  const open = units(trade.openQuantity);
  const cost = format.price(trade.averageCost, priceCurrency);
  const subtitle = t`${open} open at ${cost}`;
  const add = { priceLabel: t`Fill price`, preview: 'position' } as const;
  const exit = { subtitle, priceLabel: t`Exit price`, preview: 'exit', submitLabel: t`Record exit` } as const;
  const close = {
    ...exit,
    title: t`Close ${ticker}`,
    fixedQuantity: trade.openQuantity,
    records: 'close',
    doneMessage: t`Trade closed`,
    command: closeTrade,
  } as const;

  switch (request.kind) {
    case 'activate':
      return {
        ...add,
        title: t`Activate ${ticker}`,
        subtitle: t`Enter the fill that you got`,
        records: 'entry',
        start: { price: trade.entry ?? undefined, quantity: trade.quantity ?? undefined },
        submitLabel: t`Activate trade`,
        doneMessage: t`Activated`,
        command: activate,
      };
    case 'scaleIn':
      return {
        ...add,
        title: t`Scale in`,
        subtitle,
        records: 'scaleIn',
        start: {},
        submitLabel: t`Add to position`,
        doneMessage: t`Scaled in`,
        command: scaleIn,
      };
    case 'partialExit':
      return {
        ...exit,
        title: t`Partial exit`,
        records: 'partialExit',
        start: {},
        doneMessage: t`Exit recorded`,
        command: partialExit,
      };
    case 'close':
      return { ...close, start: {} };
    case 'stoppedOut':
      return { ...close, start: { price: trade.stop ?? undefined, note: t`Stopped out` } };
    case 'writeOff':
      return {
        ...close,
        title: t`Write off ${ticker}`,
        start: { price: '0', fee: '0', note: t`Written off` },
      };
    case 'hit': {
      const target = trade.targets.find(({ id }) => id === request.target.id) ?? request.target;
      const place = target.order + 1;
      const [share, price] = [units(target.quantity), format.price(target.price, priceCurrency)];
      return {
        ...exit,
        title: t`Target ${place} hit`,
        subtitle: t`${share}, planned at ${price}`,
        fixedQuantity: target.quantity,
        records: 'targetExit',
        start: { price: target.price, note: t`Target ${place} hit` },
        doneMessage: t`Target ${place} hit`,
        command: (input) => markHit(target.id, input),
      };
    }
    case 'correct': {
      const { id, traded, quantity, recordedQuantity, fee, rate, at } = request.fill;
      const isRestated = traded.quantity !== quantity;
      const start = {
        price: traded.price,
        quantity: isRestated ? traded.quantity : recordedQuantity,
        fee,
        rate,
        at,
      };
      const fill = `${wordFill(request.fill, trade)} · ${format.dateTime(at)}`;
      return {
        title: t`Correct fill`,
        subtitle: isRestated ? t`${fill}, as traded before the split` : fill,
        priceLabel: t`Fill price`,
        preview: addsUnits(request.fill) ? 'position' : 'realized',
        start,
        submitLabel: t`Save fill`,
        doneMessage: t`Fill corrected`,
        command: (input) =>
          correctFill(id, { ...changedFrom(start, input), isWholePosition: input.isWholePosition }),
      };
    }
    case 'note':
      return {
        title: t`Close note`,
        subtitle: ticker,
        priceLabel: null,
        preview: 'realized',
        start: {},
        submitLabel: t`Save note`,
        doneMessage: t`Note saved`,
        command: ({ note }) => addCloseNote(note),
      };
  }
}
