import {
  type Decimal,
  type Exact,
  MAX_DECIMALS,
  type Price,
  decimalPlaces,
  exact,
  roundTo,
} from '../amounts';
import { compareText } from './envelope';

export interface SplitRatio {
  newUnits: Decimal;
  oldUnits: Decimal;
  at: string;
}

const SHOWN_DIGITS = 5;
const UNROUNDED_PLACES = 24;
/** Enough that a level typed after a split reads back as it was typed. */
const STORED_PLACES = 36;

/** Turns units and prices from before a trade's splits into today's. A fill at a split's own instant comes after it. */
export class Restating {
  readonly splits: readonly SplitRatio[];

  constructor(splits: readonly SplitRatio[]) {
    this.splits = splits.length > 1 ? [...splits].sort((a, b) => compareText(a.at, b.at)) : splits;
  }

  get isNeeded(): boolean {
    return this.splits.length > 0;
  }

  private scaled(value: Decimal | Exact, since: string, by: 'newUnits' | 'oldUnits'): Exact {
    const later = this.splits.filter(({ at }) => at > since);
    const per = by === 'newUnits' ? 'oldUnits' : 'newUnits';
    const divisor = later.reduce((product, split) => product.times(split[per]), exact(1));
    return later.reduce((product, split) => product.times(split[by]), exact(value)).div(divisor);
  }

  /** Unrounded, so that thirds of a share add up to a whole one. */
  units(traded: Decimal, at: string): Exact {
    return this.isNeeded ? this.scaled(traded, at, 'newUnits') : exact(traded);
  }

  tradedUnits(units: Exact, at: string): Decimal {
    return roundTo(this.scaled(units, at, 'oldUnits'), MAX_DECIMALS);
  }

  quantity(traded: Decimal, at = ''): Decimal {
    return this.isNeeded ? roundTo(this.units(traded, at), MAX_DECIMALS) : traded;
  }

  /** With no time, a stored level, which is from before every split. */
  exactPrice(traded: Price, at = ''): Exact {
    return this.isNeeded ? this.scaled(traded, at, 'oldUnits') : exact(traded);
  }

  /** A price that a split leaves with endless decimals is shown to the cent, or to five digits. */
  price(traded: Price, at = ''): Price {
    if (!this.isNeeded) return traded;
    const restated = this.exactPrice(traded, at);
    const close = roundTo(restated, UNROUNDED_PLACES);
    if (decimalPlaces(close) <= MAX_DECIMALS) return close;
    return roundTo(restated, Math.min(MAX_DECIMALS, Math.max(2, SHOWN_DIGITS - 1 - restated.e!)));
  }

  /** Each stored level that `price` rounds, by what it is rounded to. Of two that are shown alike, the first counts. */
  unrounded(levels: readonly Price[]): Record<Price, Price> {
    const pairs = levels.map(
      (level) => [this.price(level), roundTo(this.exactPrice(level), UNROUNDED_PLACES)] as const,
    );
    return Object.fromEntries(pairs.filter(([shown, whole]) => shown !== whole).reverse());
  }

  storedLevel(shown: Price): Price {
    return roundTo(this.scaled(shown, '', 'newUnits'), STORED_PLACES);
  }
}
