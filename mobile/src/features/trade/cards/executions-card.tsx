import { type Execution, type Trade, addsUnits, canCorrectFills, exitPnl } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Divider, OneLineText, Icon, SignedFigure, Text, Touchable, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { wordFill, wordLot } from '../trade-words';

function FillText({ trade, fill }: { trade: Trade; fill: Execution }) {
  const { t } = useLingui();
  const format = useFormat();
  const pnl = addsUnits(fill) ? null : exitPnl(trade, fill);
  const fee = format.money(fill.fee, trade.currency);
  const recorded = format.quantity(fill.recordedQuantity);
  return (
    <View className="min-w-0 flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{wordFill(fill, trade)}</Text>
        <OneLineText className="font-medium">{wordLot(fill, trade, format)}</OneLineText>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="caption" tone="muted" tabular className="shrink">
          {format.dateTime(fill.at)}
          {fill.fee !== '0' && ` · ${t`fee ${fee}`}`}
        </Text>
        {pnl !== null && (
          <SignedFigure value={pnl} variant="caption" className="ml-auto font-medium">
            {format.signedMoney(pnl, trade.currency)}
          </SignedFigure>
        )}
      </View>
      {fill.recordedQuantity !== fill.quantity && (
        <Text variant="caption" tone="warning" tabular>{t`Recorded as ${recorded}`}</Text>
      )}
    </View>
  );
}

interface ExecutionsCardProps {
  trade: Trade;
  onCorrect: (fill: Execution) => unknown;
}

/** Every fill in order, each exit with what it booked before fees. */
export function ExecutionsCard({ trade, onCorrect }: ExecutionsCardProps) {
  const { t } = useLingui();
  const format = useFormat();
  if (trade.executions.length === 0) return null;
  const canCorrect = canCorrectFills(trade);
  const invitation = <Text variant="caption" tone="muted">{t`Tap one to correct it`}</Text>;
  return (
    <Card label={t`Executions`} action={canCorrect && invitation}>
      {trade.executions.map((fill) => {
        const row = { testID: 'execution', className: 'min-h-11 flex-row items-center gap-1.5' };
        return canCorrect ? (
          <Touchable key={fill.id} onPress={() => onCorrect(fill)} {...row}>
            <FillText trade={trade} fill={fill} />
            <Icon name="chevronRight" size={16} tone="muted" />
          </Touchable>
        ) : (
          <View key={fill.id} accessible {...row}>
            <FillText trade={trade} fill={fill} />
          </View>
        );
      })}
      {trade.fees !== '0' && (
        <>
          <Divider />
          <ValueLine label={t`Fees`} value={format.signedMoney(`-${trade.fees}`, trade.currency)} />
        </>
      )}
    </Card>
  );
}
