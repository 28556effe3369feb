import { fitsDigitLimits, signOf } from '../../amounts';
import type { WrittenTime } from '../../table/dates';
import { fingerprint, keyMaker, roughly } from '../keys';
import { type FlaggedRow, type LeftOutRow, type Movement, isFill } from '../movement';
import type { FillReading, Layout } from './layout';
import type { Moment, PlacedReading, PlacedRow } from './place-rows';
import { unsigned } from './row';
import { settle } from './settle';
import { type Leg, type ShareChange, shareChanges } from './share-changes';

/** To the minute and as written, so that neither the chosen zone nor a copy that lost its seconds changes a key. */
const minuteOf = (written: WrittenTime): string =>
  `${written.day} ${Math.floor((written.clock ?? -1) / 60_000)}`;

const contentOf = (fill: FillReading, moment: Moment): string =>
  `${fill.side} ${minuteOf(moment.written)} ${roughly(unsigned(fill.quantity))} ${roughly(fill.price ?? '0')}`;

/** Turns a file's rows, oldest first, into movements with keys. */
export class MovementMaker {
  readonly movements: Movement[] = [];
  readonly leftOut: LeftOutRow[] = [];
  readonly flagged: FlaggedRow[] = [];

  private readonly keyOf = keyMaker();
  private readonly lanes = new Map<string, string>();
  private readonly legs: Leg[] = [];
  private readonly namesOfTraded = new Map<string, string>();

  constructor(
    private readonly layout: Layout,
    /** Sets this file's lanes apart from those of other sources. */
    private readonly origin: string,
  ) {}

  add({ row, moment, placed, leftOut }: PlacedRow): void {
    const { line } = row;
    if (leftOut) this.leftOut.push({ line, ...leftOut });
    if (placed.length === 0 && leftOut?.reason !== 'unreadable') return;
    let account = this.layout.account?.(row) ?? '';
    if (leftOut) {
      // Without this row its trade would have a wrong result.
      const { ticker } = leftOut;
      if (!ticker || !moment || this.layout.hasWholeTrades) return;
      const place = { key: null, lane: this.laneOf(account, ticker), ticker, at: moment.at, lines: [] };
      this.movements.push({ kind: 'unclear', ...place, change: '0', cause: 'besideUnreadable' });
      return;
    }
    const first = placed[0]!;
    // Whole trades in one ticker may overlap in time, so each has a lane of its own.
    if (this.layout.hasWholeTrades && first.reading.kind === 'fill' && !first.reading.details?.id)
      account = this.keyOf(account, `${first.reading.ticker} ${contentOf(first.reading, first)}`);

    for (const item of placed) {
      const { reading, at, written } = item;
      const { ticker } = reading;
      const lane = this.laneOf(account, ticker);
      if (reading.kind === 'fill') this.addFill(reading, item, lane, line);
      else if (reading.kind === 'shares') this.legs.push({ ...reading, account, day: written.day, at, line });
      else {
        const { amount, currency, label } = reading;
        const key = this.keyOf(lane, `income ${written.day} ${roughly(amount)}`);
        if (amount === '0') this.leftOut.push({ line, reason: 'cash', ticker });
        else
          this.movements.push({
            kind: 'income',
            key,
            lane,
            ticker,
            at,
            lines: [line],
            amount,
            currency,
            label,
          });
      }
    }
  }

  /** Call once, after the last row. */
  finish(): void {
    for (const change of shareChanges(this.legs, this.namesOfTraded)) this.addShareChange(change);
    const fills = this.layout.hasNoSides ? this.movements.filter(isFill) : [];
    if (fills[0] && fills.every(({ side }) => side === 'buy'))
      this.flagged.push({ line: fills[0].lines[0]!, ticker: fills[0].ticker, code: 'sideAssumed' });
  }

  private laneOf(account: string, ticker: string): string {
    const name = `${account}\n${ticker}`;
    return this.lanes.get(name) ?? this.lanes.set(name, fingerprint(`${this.origin}\n${name}`)).get(name)!;
  }

  private addFill(fill: FillReading, moment: PlacedReading, lane: string, line: number): void {
    const { ticker, side, currency, details } = fill;
    const { ordered } = moment;
    const { quantity, price, rate, fee, isOff } = settle(fill);
    const odd = [quantity, price, rate].find((value) => !fitsDigitLimits(value) || signOf(value) < 0);
    if (odd !== undefined || quantity === '0' || rate === '0' || !fitsDigitLimits(unsigned(fee))) {
      const fault = { code: 'notANumber', text: odd ?? fill.quantity } as const;
      this.leftOut.push({ line, reason: 'unreadable', ticker, fault });
      return;
    }
    if (isOff) this.flagged.push({ line, ticker, code: 'amountOff' });
    if (fill.unvaluedFee)
      this.flagged.push({ line, ticker, code: 'feeNotCounted', currency: fill.unvaluedFee });
    if (fill.name) this.namesOfTraded.set(ticker, fill.name);
    // In a table of whole trades, a row that was edited in any number is a new row.
    const edit = this.layout.hasWholeTrades ? ` ${roughly(fee)}` : '';
    this.movements.push({
      kind: 'fill',
      key: this.keyOf(lane, ordered ? `${side} ${minuteOf(ordered)}` : contentOf(fill, moment) + edit),
      lane,
      ticker,
      at: moment.at,
      lines: [line],
      side,
      effect: fill.effect ?? 'unmarked',
      assetClass: fill.assetClass ?? this.layout.assetClass ?? 'stock',
      quantity,
      price,
      priceCurrency: fill.priceCurrency ?? currency,
      currency,
      rate,
      fee,
      isOrder: ordered !== null,
      details,
    });
  }

  private addShareChange(change: ShareChange): void {
    const { ticker, account, at, lines } = change;
    if (change.kind === 'nothing') {
      this.leftOut.push(...lines.map((line) => ({ line, reason: 'cash' as const, ticker })));
      return;
    }
    const lane = this.laneOf(account, ticker);
    // One of each a day, so that a file with both rows of an exchange replaces one that had only the first.
    const key = this.keyOf(lane, `${change.kind === 'rename' ? 'rename' : 'shares'} ${change.day}`);
    const place = { key, lane, ticker, at, lines };
    if (change.kind === 'rename')
      this.movements.push({
        kind: 'rename',
        ...place,
        from: { lane: this.laneOf(account, change.from), ticker: change.from },
      });
    else if (change.kind === 'split')
      this.movements.push({ kind: 'split', ...place, change: change.change, before: change.before });
    else this.movements.push({ kind: 'unclear', ...place, change: change.change, cause: 'sharesMoved' });
  }
}
