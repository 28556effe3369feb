import { type PlanChanges, type Replaced, type ReplacedFill, type Trade, needsRate } from '@journal/core';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { wordRate } from '@/domain/currency/rate-words';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import type { Format } from '@/i18n/use-format';
import { wordFillKind, wordLot, wordSplit, wordTarget } from '../trade-words';

type Line = [label: string, value: string | false | null | undefined];

export interface ReplacedWords {
  title: string;
  /** Those with no value are left out. */
  lines: Line[];
  /** What the user wrote, to read and copy. */
  text?: string | null;
}

function planWords(changes: PlanChanges, trade: Trade, format: Format): ReplacedWords {
  const { currency = trade.currency, priceCurrency = trade.priceCurrency, targets = [] } = changes;
  const price = (value: string | null | undefined) => value && format.price(value, priceCurrency);
  const lines: Line[] = [
    [t`Cancelled on`, changes.cancelledAt && format.date(changes.cancelledAt)],
    [t`Ticker`, changes.ticker],
    [t`Asset class`, changes.assetClass && i18n._(ASSET_CLASS_NAMES[changes.assetClass])],
    [t`Direction`, changes.direction && i18n._(DIRECTION_NAMES[changes.direction])],
    [t`Account currency`, changes.currency],
    [t`Price currency`, changes.priceCurrency],
    [t`Rate`, changes.rate && wordRate(changes.rate, { currency, priceCurrency }, format)],
    [t`Account size`, changes.accountSize && format.money(changes.accountSize, currency)],
    [t`Risk`, changes.riskPct && format.percent(changes.riskPct)],
    [t`Quantity`, changes.quantity && format.quantity(changes.quantity)],
    [t`Entry`, price(changes.entry)],
    [t`Stop`, price(changes.stop)],
    ...targets.map((target, order): Line => [
      wordTarget(order),
      `${price(target.price)} · ${format.percent(target.weightPct)}`,
    ]),
    [t`Notes`, changes.thesis === '' && t`Cleared`],
  ];
  return {
    title: changes.cancelledAt ? t`Replaced cancellation` : t`Replaced edit`,
    lines,
    text: changes.thesis,
  };
}

function fillWords(fill: ReplacedFill, trade: Trade, format: Format): ReplacedWords {
  const { initialStop } = fill;
  const lines: Line[] = [
    [wordFillKind(fill.kind), wordLot(fill, trade, format)],
    [t`Ticker`, fill.ticker !== trade.ticker && fill.ticker],
    [t`Time`, format.dateTime(fill.at)],
    [t`Fee`, fill.fee !== '0' && format.money(fill.fee, trade.currency)],
    [t`Rate`, needsRate(trade) && wordRate(fill.rate, trade, format)],
    [
      t`Initial stop`,
      initialStop !== null &&
        initialStop !== trade.initialStop &&
        format.price(initialStop, trade.priceCurrency),
    ],
  ];
  return { title: fill.note === null ? t`Replaced fill` : t`Replaced close`, lines, text: fill.note };
}

function valueWords(replaced: Replaced, trade: Trade, format: Format): ReplacedWords {
  switch (replaced.kind) {
    case 'plan':
      return planWords(replaced.changes, trade, format);
    case 'fill':
      return fillWords(replaced.fill, trade, format);
    case 'income':
      return {
        title: t`Replaced income or cost`,
        lines: [[format.date(replaced.at), format.signedMoney(replaced.amount, trade.currency)]],
      };
    case 'split':
      return { title: t`Replaced split`, lines: [[format.date(replaced.at), wordSplit(replaced, format)]] };
    case 'annotation': {
      const title = {
        setup: t`Replaced setup`,
        review: t`Replaced review`,
        cancelReason: t`Replaced reason`,
      }[replaced.field];
      return { title, lines: [], text: replaced.text ?? t`Cleared` };
    }
  }
}

export function wordReplaced(replaced: Replaced, trade: Trade, format: Format): ReplacedWords {
  const words = valueWords(replaced, trade, format);
  return 'removed' in replaced && replaced.removed ? { ...words, title: t`Replaced removal of` } : words;
}
