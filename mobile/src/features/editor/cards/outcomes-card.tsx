import {
  type Money,
  type PlanResult,
  exact,
  openNow,
  planOutcomes,
  sumMoney,
  usualFeeOn,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { memo, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  Card,
  Divider,
  OneLineText,
  SectionLabel,
  SegmentedControl,
  Text,
  type Tone,
  toneOf,
  useTextScale,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useOpenTrades } from '@/storage/journal-hooks';
import { useSettings } from '@/storage/settings';
import { useFollowing } from '../form/following';

/** Widths at the standard text size. */
const WIDTHS = { label: 124, character: 8.8, aside: 48, heading: 84, stopSwitch: 212 };
const CARD_MARGINS = 64;

interface LineProps {
  label: string;
  value: string;
  tone?: Tone;
  /** The same in another unit, in a column of its own. */
  aside?: string;
  isStacked: boolean;
  testID: string;
}

const Line = memo(function Line({ label, value, tone, aside, isStacked, testID }: LineProps) {
  const minWidth = useTextScale() * WIDTHS.aside;
  return (
    <View accessible testID={testID} className={isStacked ? undefined : 'flex-row items-baseline gap-x-1'}>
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

interface TotalAtRiskProps {
  atRisk: Money;
  accountSize: Money;
  currency: string;
  isStacked: boolean;
}

/** What the active trades in the plan's currency lose at their stops, with this plan added. */
function TotalAtRisk({ atRisk, accountSize, currency, isStacked }: TotalAtRiskProps) {
  const { t } = useLingui();
  const format = useFormat();
  const open = useOpenTrades() ?? [];
  const active = openNow(open, currency);
  if (active.tradesWithStop === 0) return null;
  const total = sumMoney(
    currency,
    [active.atRisk ?? '0', atRisk].map((amount) => ({ amount, currency })),
  );
  const skipsSome = open.some((trade) => trade.state === 'active' && trade.currency !== currency);
  const count = format.count(active.tradesWithStop);
  return (
    <Line
      label={skipsSome ? t`Risk with ${count} active in ${currency}` : t`Risk with ${count} active`}
      value={format.money(total, currency)}
      aside={format.percent(exact(total).times(100).div(accountSize).toNumber(), { places: 1 })}
      isStacked={isStacked}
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
  const [stop, setStop] = useState<'stopUnmoved' | 'stopAtEntry'>('stopUnmoved');
  const scale = useTextScale();
  const room = (useWindowDimensions().width - CARD_MARGINS) / scale;
  if (!whole) return null;

  const { currency, accountSize } = account;
  const outcomes = planOutcomes(
    whole.plan,
    whole.sized,
    usualFeeOn({ assetClass: whole.plan.assetClass, currency }, settings),
  );
  const { stoppedAtOnce, stoppedAfter, allHit, breakEvenWinRate, allHitFees } = outcomes;
  const lineOf = (label: string, testID: string, { pnl, r }: PlanResult) => ({
    ...{ label, testID },
    value: format.signedMoney(pnl, currency),
    tone: toneOf(pnl),
    aside: format.signedR(r),
  });
  const paths = [
    lineOf(t`Stopped at once`, 'outcome-stopped', stoppedAtOnce),
    ...stoppedAfter.map((path) => {
      const place = path.index + 1;
      return lineOf(t`Target ${place}, then stop`, `outcome-after-${path.index}`, path[stop]);
    }),
    lineOf(t`All targets hit`, 'outcome-all-hit', allHit),
  ];
  // Where one line has no room, every line stacks.
  const longest = Math.max(...paths.map(({ value }) => value.length));
  const isStacked = WIDTHS.label + longest * WIDTHS.character + WIDTHS.aside + 8 > room;
  const isSwitchBeside = WIDTHS.heading + WIDTHS.stopSwitch <= room;
  const stopSwitch = stoppedAfter.length > 0 && (
    <View style={isSwitchBeside && { width: WIDTHS.stopSwitch * scale }}>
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
  );
  const fees = format.money(allHitFees, currency);
  return (
    <Card testID="outcomes" className={stopSwitch && isSwitchBeside ? 'gap-1 pb-3 pt-1' : 'gap-1 pb-3'}>
      <SectionLabel action={isSwitchBeside && stopSwitch}>{t`Outcomes`}</SectionLabel>
      {!isSwitchBeside && stopSwitch}
      {paths.map((line) => (
        <Line key={line.testID} isStacked={isStacked} {...line} />
      ))}
      <Divider className="my-1" />
      <Line
        label={t`Break-even win rate`}
        value={format.percent(breakEvenWinRate === null ? null : breakEvenWinRate * 100, { places: 1 })}
        isStacked={isStacked}
        testID="break-even-win-rate"
      />
      <TotalAtRisk atRisk={whole.sized.atRisk} {...{ accountSize, currency, isStacked }} />
      <Text variant="caption" tone="muted" testID="outcomes-basis">
        {allHitFees === '0'
          ? t`At your planned prices, before fees.`
          : t`After your usual fee: ${fees} if all targets are hit.`}
      </Text>
    </Card>
  );
}
