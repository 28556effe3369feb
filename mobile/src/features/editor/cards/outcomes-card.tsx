import {
  type Money,
  type PlanOutcomes,
  exact,
  feeRuleFor,
  openNow,
  planOutcomes,
  sumMoney,
} from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  Divider,
  OneLineText,
  SegmentedControl,
  Text,
  type Tone,
  toneOf,
  useTextScale,
  useTextWidth,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useOpenTrades } from '@/storage/journal-hooks';
import { useSettings } from '@/storage/settings';
import { useFollowing } from '../form/following';
import type { Account } from '../form/read-values';

interface LineProps {
  label: string;
  value: string;
  tone?: Tone;
  /** The same in another unit, in a column of its own. */
  aside?: string;
  testID: string;
}

/** With large text every line stacks, rather than some. */
const Line = memo(function Line({ label, value, tone, aside, testID }: LineProps) {
  const isStacked = useTextScale() > 1.3;
  const minWidth = useTextWidth()(48);
  return (
    <View accessible testID={testID} className={isStacked ? undefined : 'flex-row items-baseline gap-x-2'}>
      <Text variant="caption" tone="muted" className="shrink grow">
        {label}
      </Text>
      <View className="max-w-full flex-row items-baseline justify-between gap-1">
        <OneLineText tone={tone} className="font-medium">
          {value}
        </OneLineText>
        <Text tabular variant="caption" tone="muted" className="text-right" style={{ minWidth }}>
          {aside}
        </Text>
      </View>
    </View>
  );
});

type StopAfterTarget = 'stopUnmoved' | 'stopAtEntry';

function Paths({
  outcomes,
  stop,
  currency,
}: {
  outcomes: PlanOutcomes;
  stop: StopAfterTarget;
  currency: string;
}) {
  const { t } = useLingui();
  const format = useFormat();
  const { stoppedAtOnce, stoppedAfter, allHit } = outcomes;
  const paths = [
    { label: t`Stopped at once`, testID: 'outcome-stopped', ...stoppedAtOnce },
    ...stoppedAfter.map((path) => {
      const place = path.index + 1;
      return {
        label: t`Stopped after target ${place}`,
        testID: `outcome-after-${path.index}`,
        ...path[stop],
      };
    }),
    { label: t`All targets hit`, testID: 'outcome-all-hit', ...allHit },
  ];
  return paths.map(({ label, testID, pnl, r }) => (
    <Line
      key={testID}
      label={label}
      testID={testID}
      value={format.signedMoney(pnl, currency)}
      tone={toneOf(pnl)}
      aside={format.signedR(r)}
    />
  ));
}

/** What every active trade in the plan's currency loses at its stop, with this plan added. */
function TotalAtRisk({
  atRisk,
  accountSize,
  currency,
}: { atRisk: Money } & Omit<Account, 'fractionalShares'>) {
  const { t } = useLingui();
  const format = useFormat();
  const open = useOpenTrades() ?? [];
  const active = openNow(open, currency);
  const count = active.trades.length;
  if (count === 0) return null;
  const total = sumMoney(
    currency,
    [active.atRisk ?? '0', atRisk].map((amount) => ({ amount, currency })),
  );
  const skipsSome = open.some((trade) => trade.state === 'active' && trade.currency !== currency);
  const trades = plural(count, { one: '# active trade', other: '# active trades' });
  return (
    <Line
      label={skipsSome ? t`At risk with ${trades} in ${currency}` : t`At risk with ${trades}`}
      value={format.money(total, currency)}
      aside={format.percent(exact(total).times(100).div(accountSize).toNumber(), { places: 1 })}
      testID="total-at-risk"
    />
  );
}

/** What the plan comes to, once it is whole. */
export function OutcomesCard() {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const { whole, account } = useFollowing().reading;
  const [stop, setStop] = useState<StopAfterTarget>('stopUnmoved');
  const switchWidth = useTextWidth()(204);
  if (!whole) return null;
  const { currency, accountSize } = account;
  const outcomes = planOutcomes(whole.plan, whole.sized, feeRuleFor(settings, whole.plan.assetClass));
  const { breakEvenWinRate, allHitFees } = outcomes;
  const hasPaths = outcomes.stoppedAfter.length > 0;
  const fees = format.money(allHitFees, currency);
  return (
    <Card
      label={t`Outcomes`}
      testID="outcomes"
      className={hasPaths ? 'gap-1.5 pb-3 pt-1' : 'gap-1.5 pb-3'}
      action={
        hasPaths && (
          <View className="max-w-full" style={{ width: switchWidth }}>
            <SegmentedControl
              size="small"
              label={t`Where the stop is after a target`}
              value={stop}
              onChange={setStop}
              options={[
                { value: 'stopUnmoved', label: t`Stop unmoved` },
                { value: 'stopAtEntry', label: t`Stop at entry` },
              ]}
            />
          </View>
        )
      }
    >
      <Paths outcomes={outcomes} stop={stop} currency={currency} />
      <Divider className="my-0.5" />
      <Line
        label={t`Break-even win rate`}
        value={format.percent(breakEvenWinRate === null ? null : breakEvenWinRate * 100, { places: 1 })}
        testID="break-even-win-rate"
      />
      <TotalAtRisk atRisk={whole.sized.atRisk} accountSize={accountSize} currency={currency} />
      <Text variant="caption" tone="muted" testID="outcomes-basis">
        {allHitFees === '0'
          ? t`At your planned prices, before fees.`
          : t`After your usual fee: ${fees} if all targets are hit.`}
      </Text>
    </Card>
  );
}
