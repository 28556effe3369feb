import { type Decimal, exact, openNow, toDecimal } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, Text, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useOpenTrades } from '@/storage/journal-hooks';
import type { Account } from '../form/read-values';

function useActiveRisk(currency: string) {
  const open = useOpenTrades();
  if (!open) return null;
  const { trades, atRisk } = openNow(open, currency);
  const skipsSome = open.some((trade) => trade.state === 'active' && trade.currency !== currency);
  return { count: trades.length, atRisk: atRisk ?? '0', skipsSome };
}

/** What every active trade loses at its stop, with this plan added. */
export function OpenRiskCard({ atRisk, account }: { atRisk: Decimal; account: Account }) {
  const { t } = useLingui();
  const format = useFormat();
  const { currency } = account;
  const active = useActiveRisk(currency);
  if (!active) return null;
  const count = format.count(active.count);
  const total = exact(active.atRisk).plus(atRisk);
  const share = format.percent(total.times(100).div(account.accountSize).toNumber());
  return (
    <Card label={t`Total at risk`}>
      <ValueLine label={t`Active trades (${count})`} value={format.money(active.atRisk, currency)} />
      <ValueLine
        label={t`With this plan`}
        value={format.money(toDecimal(total), currency)}
        caption={t`${share} of the account`}
        testID="total-at-risk"
      />
      {active.skipsSome && (
        <Text variant="caption" tone="muted">
          {t`Trades in currencies other than ${currency} are not counted.`}
        </Text>
      )}
    </Card>
  );
}
