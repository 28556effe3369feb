import type { Decimal } from '../../amounts';
import type { AssetClass } from '../../plan';
import { asKeyword } from '../../table/rows';
import type { LeftOutReason, TradeDetails } from '../movement';
import { type Row, unsigned } from '../reading/row';
import { currencyFamily, writtenPair } from '../symbols';
import type { Field, Mapping } from './fields';
import { isUnfilledStatus, otherInstrumentOf } from './words';

const SIGNS: Record<string, string> = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };
const HAS_OWN_DOLLAR = /^(?:USD|CAD|AUD|NZD|SGD|HKD|MXN|TWD|ARS|CLP|COP|BRL)$/;

/** A row whose columns go by what the user says they hold. */
export class MappedRow {
  constructor(
    readonly row: Row,
    private readonly mapping: Mapping,
  ) {}

  place(field: Field): number {
    return this.mapping.indexOf(field);
  }

  text(field: Field): string {
    // An export puts an apostrophe before text that a spreadsheet would run as a formula.
    return this.row.text(this.place(field)).replace(/^'(?=[-=+@＝＋－＠'])/, '');
  }

  number(field: Field): Decimal | null {
    return this.row.number(this.place(field));
  }

  required(field: Field): Decimal {
    return this.row.required(this.place(field));
  }

  /** A date joined with its time of day, unless the time's cell has the date too. */
  when(date: Field, time: Field): string {
    const clock = this.text(time);
    if (clock === '') return this.text(date);
    return /^\d{1,2}:\d\d/.test(clock) ? `${this.text(date)} ${clock}` : clock;
  }

  /** People write a cost with either sign. Only this app's own export tells a rebate by its minus. */
  get fee(): Decimal {
    const fee = this.row.sum(...this.mapping.flatMap((field, at) => (field === 'fee' ? at : [])));
    return this.text('journalId') ? fee : unsigned(fee);
  }

  /** A cancelled order may be partly filled, which only a column of what was filled can show. */
  get leftOut(): LeftOutReason | undefined {
    const showsFilled = /fill|exec/i.test(this.row.columns.heading(this.place('quantity')));
    const isUnfilled = isUnfilledStatus(this.text('status')) && !(showsFilled && this.number('quantity'));
    return isUnfilled ? 'notFilled' : otherInstrumentOf(this.text('assetClass'));
  }

  get ticker(): string {
    return asKeyword(this.text('ticker'));
  }

  get assetClass(): AssetClass {
    const written = this.text('assetClass');
    return (written ? /crypto/i.test(written) : writtenPair(this.ticker)) ? 'crypto' : 'stock';
  }

  /** From its column, the pair, the price's heading or its sign. With none of them, it is the account's. */
  currency(ofAccount: string): string {
    const named = this.text('currency');
    if (named) return named === 'GBp' ? 'GBX' : named.toUpperCase();
    const quote = writtenPair(this.ticker)?.quote;
    if (quote) return currencyFamily(quote) === ofAccount ? ofAccount : quote;
    const price = `${this.text('price')} ${this.row.columns.heading(this.place('price'))}`;
    const code = /^([A-Z]{3}) ?\d|\d ?([A-Z]{3}) |\(([A-Z]{3})\)/.exec(price)?.slice(1).join('');
    const sign = /[€£₹$]/.exec(price)?.[0];
    if (code || !sign) return code ?? ofAccount;
    return SIGNS[sign] ?? (HAS_OWN_DOLLAR.test(ofAccount) ? ofAccount : 'USD');
  }

  get details(): TradeDetails {
    const level = (field: Field) => {
      const price = this.number(field);
      return price === null || price === '0' ? undefined : price;
    };
    const id = this.text('journalId') || undefined;
    const tags = this.text('tags').split(id ? ';' : /[;,|]/);
    return {
      id,
      stop: level('stop'),
      target: level('target'),
      setup: this.text('setup') || undefined,
      tags: tags.some(Boolean) ? tags : undefined,
      notes: this.text('notes') || undefined,
      review: this.text('review') || undefined,
    };
  }
}
