import {
  type PlannedTrade,
  type TradeLog,
  applyCommand,
  editPlan,
  exact,
  planOf,
  plannedSizeOf,
  quantityFittingAccount,
  resizePlan,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Banner } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { useIsAccountSizeChosen } from '@/domain/settings/use-is-account-size-chosen';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { useSettings } from '@/storage/settings';
import type { TradeActions } from '../use-trade-actions';

interface SizeNoticeProps {
  trade: PlannedTrade;
  log: TradeLog;
  actions: TradeActions;
}

/** Settings rewrite no trade, so a plan that was sized on another account says what Re-size would make of it. */
function ResizeNotice({ trade, log, actions }: SizeNoticeProps) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const { accountSize, currency, fractionalShares } = useSettings();
  const isChosen = useIsAccountSizeChosen();
  if (!isChosen || (currency === trade.currency && exact(accountSize).eq(trade.accountSize))) return null;

  const before = format.money(trade.accountSize, trade.currency);
  const now = format.money(accountSize, currency);
  const title = t`Sized on ${before}; your account is now ${now}`;
  const resize = resizePlan({ accountSize, currency, fractionalShares });
  const resized = applyCommand(log, resize, journal.commandContext());
  if (!resized.ok) {
    const edit = { label: t`Re-size in the Editor`, onPress: actions.edit };
    return <Banner title={title} message={wordRefusal(resized.refusal, trade, format)} action={edit} />;
  }
  const units = wordUnits(resized.trade.quantity!, trade.assetClass, format);
  const risk = format.money(resized.trade.riskAmount, currency);
  return (
    <Banner
      title={title}
      message={t`On that account the plan is ${units}, with 1R at ${risk}.`}
      action={{ label: t`Re-size`, onPress: () => actions.apply(resize, t`Plan re-sized`) }}
    />
  );
}

function OverAccountNotice({ trade, actions }: SizeNoticeProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { positionValue, accountMultiple } = plannedSizeOf(trade);
  if (exact(positionValue).lte(trade.accountSize)) return null;

  const value = format.money(positionValue, trade.currency);
  const multiple = format.ratio(accountMultiple);
  const quantity = quantityFittingAccount(planOf(trade));
  const units = wordUnits(quantity ?? '0', trade.assetClass, format);
  const fit = () => actions.apply(editPlan({ quantity }), t`Sized to ${units}`);
  return (
    <Banner
      kind="warning"
      testID="trade-position-warning"
      message={t`This position is larger than the account: ${value}, or ${multiple}× its size.`}
      action={quantity === null ? undefined : { label: t`Fit to account`, onPress: fit }}
    />
  );
}

export function SizeNotices(props: SizeNoticeProps) {
  return (
    <>
      <ResizeNotice {...props} />
      <OverAccountNotice {...props} />
    </>
  );
}
