import { type Settings, type Trade, type TradeLog, applyCommand, exact, resizePlan } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Banner } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { useSettings } from '@/storage/settings';

interface ResizeNoticeProps {
  trade: Trade;
  log: TradeLog;
  onResize: (account: Settings) => unknown;
}

/** Settings rewrite no trade, so a plan that was sized on another account says what Re-size would make of it. */
export function ResizeNotice({ trade, log, onResize }: ResizeNoticeProps) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const settings = useSettings();
  const { currency } = settings;
  const isCurrent = currency === trade.currency && exact(settings.accountSize).eq(trade.accountSize);
  if (trade.state !== 'planned' || isCurrent) return null;

  const before = format.money(trade.accountSize, trade.currency);
  const now = format.money(settings.accountSize, currency);
  const title = t`Sized on ${before}; your account is now ${now}`;
  const resized = applyCommand(log, resizePlan(settings), journal.commandContext());
  if (!resized.ok) {
    return <Banner kind="warning" title={title} message={wordRefusal(resized.refusal, trade, format)} />;
  }
  const units = wordUnits(resized.trade.quantity, trade.assetClass, format);
  const risk = format.money(resized.trade.riskAmount, currency);
  return (
    <Banner
      title={title}
      message={
        currency === trade.currency
          ? t`On that account the plan is ${units}, risking ${risk}.`
          : t`On that account the plan is ${units}, risking ${risk}. Its prices become ${currency}, unconverted.`
      }
      action={{ label: t`Re-size`, onPress: () => onResize(settings) }}
    />
  );
}
