import { type Money, type Trade, amountInR, negated, signOf } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';
import type { Figure } from './figure-row';

type Exposed = Pick<Trade, 'currency' | 'riskAmount' | 'isPastStop'> & { openPnlAtStop: Money | null };

/** What the open units lose or keep at the stop, as a size: the label carries the sign. */
export function exposureFigure(trade: Exposed, format: Format): Figure {
  const { openPnlAtStop, currency } = trade;
  const unknown = { label: t`At risk`, value: format.money(null, currency) };
  if (openPnlAtStop === null) return { ...unknown, caption: t`No stop` };
  const isGain = signOf(openPnlAtStop) > 0;
  // A stop that the price has already passed locks nothing in.
  if (isGain && trade.isPastStop) return { ...unknown, caption: t`Past the stop`, tone: 'warning' };
  const size = isGain ? openPnlAtStop : negated(openPnlAtStop);
  return {
    label: isGain ? t`Locked in` : t`At risk`,
    value: format.money(size, currency),
    caption: format.r(amountInR(trade, size)),
    tone: isGain ? 'gain' : undefined,
  };
}
