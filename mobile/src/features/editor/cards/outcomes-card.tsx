import type { PlanOutcomes, PlanResult } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  Divider,
  OneLineText,
  SegmentedControl,
  SignedFigure,
  Text,
  ValueLine,
  useTextWidth,
} from '@/components';
import { useFormat } from '@/i18n/use-format';

interface OutcomeLineProps extends PlanResult {
  label: string;
  currency: string;
  testID: string;
}

function OutcomeLine({ label, pnl, r, currency, testID }: OutcomeLineProps) {
  const format = useFormat();
  const textWidth = useTextWidth();
  return (
    <View accessible testID={testID} className="flex-row flex-wrap items-baseline gap-x-2">
      <Text tone="muted" className="shrink grow" style={{ flexBasis: textWidth(96) }}>
        {label}
      </Text>
      <View className="ml-auto max-w-full flex-row items-baseline gap-1">
        <SignedFigure value={pnl} className="font-medium">
          {format.signedMoney(pnl, currency)}
        </SignedFigure>
        <OneLineText
          variant="caption"
          tone="muted"
          className="text-right"
          style={{ minWidth: textWidth(52) }}
        >
          {format.signedR(r)}
        </OneLineText>
      </View>
    </View>
  );
}

export function OutcomesCard({ outcomes, currency }: { outcomes: PlanOutcomes; currency: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const [stop, setStop] = useState<'stopUnmoved' | 'stopAtEntry'>('stopUnmoved');
  const { stoppedAtOnce, stoppedAfter, allHit, breakEvenWinRate } = outcomes;
  return (
    <Card label={t`Outcomes`} testID="outcomes">
      {stoppedAfter.length > 0 && (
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
      )}
      <OutcomeLine
        label={t`Stopped at once`}
        testID="outcome-stopped"
        currency={currency}
        {...stoppedAtOnce}
      />
      {stoppedAfter.map((path) => {
        const place = path.index + 1;
        return (
          <OutcomeLine
            key={place}
            label={t`Stopped after target ${place}`}
            testID={`outcome-after-${path.index}`}
            currency={currency}
            {...path[stop]}
          />
        );
      })}
      <OutcomeLine label={t`All targets hit`} testID="outcome-all-hit" currency={currency} {...allHit} />
      <Divider />
      <ValueLine
        label={t`Break-even win rate`}
        value={format.percent(breakEvenWinRate * 100, { places: 1 })}
        testID="break-even-win-rate"
      />
      <Text variant="caption" tone="muted">
        {t`Counts a win as all targets hit and a loss as stopped at once. All figures are before fees, at your planned prices.`}
      </Text>
    </Card>
  );
}
