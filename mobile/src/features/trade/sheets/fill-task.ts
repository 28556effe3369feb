import {
  type Command,
  type Decimal,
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
import type { SheetRequest } from './sheet-store';

/** A sheet's fields, once read. */
export interface FillInput {
  price: Decimal;
  quantity: Decimal;
  fee: Decimal;
  /** Left out unless the user changed the time. */
  at?: string;
  note: string;
}

/** What sets one sheet apart from the others. */
export interface FillTask {
  title: string;
  subtitle: string;
  /** Null for the sheet that takes only a note. */
  priceLabel: string | null;
  /** Set where the user does not choose the quantity. */
  fixedQuantity?: Decimal;
  /** A new exit, which may take the last unit; or the position, or what is realized, after the change. */
  preview: 'exit' | 'position' | 'realized';
  start: Partial<FillInput>;
  submitLabel: string;
  doneMessage: string;
  command: (input: FillInput & { fillId: string }) => Command;
}

export function fillTask(request: SheetRequest, trade: Trade, format: Format): FillTask {
  const { ticker } = trade;
  const units = (quantity: Decimal) => wordUnits(quantity, trade.assetClass, format);
  const open = units(trade.openQuantity);
  const average = format.price(trade.averageEntry, trade.currency);
  const subtitle = t`${open} open at ${average}`;
  const exit = { subtitle, priceLabel: t`Exit price`, preview: 'exit', submitLabel: t`Record exit` } as const;

  switch (request.kind) {
    case 'activate':
      return {
        title: t`Activate ${ticker}`,
        subtitle: t`Enter the fill that you got`,
        priceLabel: t`Fill price`,
        preview: 'position',
        start: { price: trade.entry, quantity: trade.quantity },
        submitLabel: t`Activate trade`,
        doneMessage: t`Activated`,
        command: activate,
      };
    case 'scaleIn':
      return {
        title: t`Scale in`,
        subtitle,
        priceLabel: t`Fill price`,
        preview: 'position',
        start: {},
        submitLabel: t`Add to position`,
        doneMessage: t`Scaled in`,
        command: scaleIn,
      };
    case 'partialExit':
      return {
        ...exit,
        title: t`Partial exit`,
        start: {},
        doneMessage: t`Exit recorded`,
        command: partialExit,
      };
    case 'close':
    case 'stoppedOut':
      return {
        ...exit,
        title: t`Close ${ticker}`,
        fixedQuantity: trade.openQuantity,
        start: request.kind === 'stoppedOut' ? { price: trade.stop, note: t`Stopped out` } : {},
        doneMessage: t`Trade closed`,
        command: closeTrade,
      };
    case 'hit': {
      const target = trade.targets.find(({ id }) => id === request.target.id) ?? request.target;
      const place = target.order + 1;
      const [share, price] = [units(target.quantity), format.price(target.price, trade.currency)];
      return {
        ...exit,
        title: t`Target ${place} hit`,
        subtitle: t`${share}, planned at ${price}`,
        fixedQuantity: target.quantity,
        start: { price: target.price, note: t`Target ${place} hit` },
        doneMessage: t`Target ${place} hit`,
        command: (input) => markHit(target.id, input),
      };
    }
    case 'correct': {
      const { id, price, recordedQuantity, fee, at } = request.fill;
      return {
        title: t`Correct fill`,
        subtitle: `${wordFill(request.fill, trade)} · ${format.dateTime(at)}`,
        priceLabel: t`Fill price`,
        preview: addsUnits(request.fill) ? 'position' : 'realized',
        start: { price, quantity: recordedQuantity, fee, at },
        submitLabel: t`Save fill`,
        doneMessage: t`Fill corrected`,
        command: (input) => correctFill(id, input),
      };
    }
    case 'note':
      return {
        title: t`Close note`,
        subtitle: t`The trade is read-only once nothing is flagged`,
        priceLabel: null,
        preview: 'realized',
        start: {},
        submitLabel: t`Save note`,
        doneMessage: t`Note saved`,
        command: ({ note }) => addCloseNote(note),
      };
  }
}
