import { type Money, type OpenTotals, exact } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Card, Divider, Text } from '@/components';
import { FigureRow } from '@/domain/trade/figure-row';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';

/** What the active trades risk and hold now, and what the plans would add to each. */
export function OpenTotalsCard({ totals }: { totals: OpenTotals }) {
  const { t } = useLingui();
  const format = useFormat();
  const account = useSettings();
  const { currency, active, planned, withoutStop } = totals;

  function shareOfAccount(amount: Money): string | undefined {
    if (currency !== account.currency) return undefined;
    const share = format.percent(exact(amount).times(100).div(account.accountSize).toNumber(), { places: 1 });
    return t`${share} of account`;
  }
  const figure = (label: string, amount: Money, testID: string) => ({
    label,
    value: format.money(amount, currency),
    caption: shareOfAccount(amount),
    testID,
  });
  const risk = format.money(planned.atRisk, currency);
  const value = format.money(planned.invested, currency);
  return (
    <Card testID="open-totals">
      <FigureRow
        variant="figure"
        figures={[
          figure(t`At risk now`, active.atRisk, 'open-at-risk'),
          figure(t`Invested now`, active.invested, 'open-invested'),
        ]}
      />
      {(withoutStop > 0 || planned.count > 0) && <Divider />}
      {withoutStop > 0 && (
        <Text variant="caption" tone="warning">
          {t`At risk leaves out ${plural(withoutStop, { one: '# trade', other: '# trades' })} with no stop.`}
        </Text>
      )}
      {planned.count > 0 && (
        <Text variant="caption" tone="muted" tabular testID="planned-adds">
          {t`${plural(planned.count, { one: '# plan', other: '# plans' })} would add ${risk} at risk and ${value} invested.`}
        </Text>
      )}
    </Card>
  );
}
