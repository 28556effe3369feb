import { type CommandResult, type Decimal, type DoubtedPrice, type Trade, exact } from '@journal/core';
import { t } from '@lingui/core/macro';
import { choose, confirm } from '@/components';
import { wordRate } from '@/domain/currency/rate-words';
import { wordUnits } from '@/domain/ladder/level-words';
import type { Format } from '@/i18n/use-format';

/** Asks about a fill that looks mistyped. True if it is to be recorded, as it is where there is no doubt. */
export async function passesDoubt(
  doubted: DoubtedPrice | null,
  { currency, priceCurrency }: Trade,
  format: Format,
): Promise<boolean> {
  if (!doubted) return true;
  const { doubt } = doubted;
  const price = format.price(doubted.price, priceCurrency);
  const cancelLabel = t`Change it`;
  if (doubt.code === 'farPrice') {
    const reference = format.price(doubt.reference, priceCurrency);
    return confirm({
      title: t`Is ${price} right?`,
      message: t`That is far from this trade's previous price, ${reference}.`,
      confirmLabel: t`Record ${price}`,
      cancelLabel,
    });
  }
  if (doubt.code === 'farRate') {
    const rate = wordRate(doubt.rate, { currency, priceCurrency }, format);
    const reference = wordRate(doubt.reference, { currency, priceCurrency }, format);
    return confirm({
      title: t`Is ${rate} right?`,
      message: t`That is far from this trade's previous rate, ${reference}.`,
      confirmLabel: t`Record this rate`,
      cancelLabel,
    });
  }
  const r = format.signedR(doubt.r);
  return confirm({
    title: t`Is ${r} right?`,
    message:
      priceCurrency === currency
        ? t`The fill at ${price} would book that. Check its price, quantity and fee.`
        : t`The fill at ${price} would book that. Check its price, quantity, rate and fee.`,
    confirmLabel: t`Record ${price}`,
    cancelLabel,
  });
}

/**
 * Whether an entry far from the planned quantity is the whole position. Null if the user backs out.
 * `preview` gives the trade as an answer would leave it.
 */
export async function askIfWholePosition(
  planned: Decimal,
  preview: (isWholePosition: boolean) => CommandResult,
  format: Format,
): Promise<boolean | null> {
  const [asWhole, asPart] = [preview(true), preview(false)];
  // Where only one answer can be stored, there is nothing to ask.
  if (!asWhole.ok || !asPart.ok) return asWhole.ok;
  const { executions, assetClass, currency } = asWhole.trade;
  const { quantity } = executions[0]!.traded;
  const filled = wordUnits(quantity, assetClass, format);
  const plan = format.quantity(planned);
  const follows = format.money(asWhole.trade.riskAmount, currency);
  const stays = format.money(asPart.trade.riskAmount, currency);
  const isOver = exact(quantity).gt(planned);
  const answer = await choose({
    title: t`${filled}, of ${plan} planned`,
    message: t`If this is the whole position, 1R becomes ${follows}. Otherwise 1R stays ${stays}.`,
    choices: [
      { value: 'whole', label: t`It is the whole position`, variant: 'tinted' },
      { value: 'part', label: isOver ? t`Keep 1R as planned` : t`The rest comes later`, variant: 'tinted' },
    ],
    cancelLabel: t`Change it`,
  });
  return answer === null ? null : answer === 'whole';
}

/** For a field that another device or tab changed while it was being typed in here. */
export function askWhichToKeep(message: string) {
  return choose({
    title: t`This changed while you were typing`,
    message,
    choices: [
      { value: 'mine', label: t`Save mine`, variant: 'tinted' },
      { value: 'theirs', label: t`Keep the other`, variant: 'tinted' },
    ],
    cancelLabel: t`Keep editing`,
  });
}
