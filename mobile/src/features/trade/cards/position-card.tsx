import { type PlannedTrade, type Trade, addsUnits, hasPlan, holdTimeOf, plannedSizeOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Chip, Divider, IconButton, OneLineText, Text, cn, toneOf } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { exposureFigure } from '@/domain/trade/exposure';
import { type Figure, FigureRow } from '@/domain/trade/figure-row';
import { wordHoldTime } from '@/domain/trade/phrases';
import { ASSET_CLASS_NAMES, DirectionChip, StateChip } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';

function Headline({ label, value, caption, tone, testID, captionTestID }: Figure) {
  return (
    <View accessible>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <OneLineText variant="display" tone={tone} testID={testID}>
          {value}
        </OneLineText>
        {caption ? (
          <OneLineText variant="figure" tone={tone} testID={captionTestID}>
            {caption}
          </OneLineText>
        ) : null}
      </View>
    </View>
  );
}

function PlanSummary({ trade }: { trade: PlannedTrade }) {
  const { t } = useLingui();
  const format = useFormat();
  const { atRisk, positionValue } = plannedSizeOf(trade);
  const day = format.date(trade.cancelledAt);
  return (
    <>
      <Headline
        label={trade.cancelledAt ? t`Cancelled on ${day}` : t`Position size`}
        value={wordUnits(trade.quantity, trade.assetClass, format)}
        tone={trade.cancelledAt ? 'muted' : undefined}
        testID="trade-quantity"
      />
      <Divider />
      <FigureRow
        figures={[
          { label: t`At risk`, value: format.money(atRisk, trade.currency), testID: 'trade-risk' },
          { label: t`Planned R:R`, value: format.ratio(trade.plannedRR) },
          { label: t`Value`, value: format.money(positionValue, trade.currency) },
        ]}
      />
    </>
  );
}

function ActiveSummary({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const entered = wordUnits(trade.enteredQuantity, trade.assetClass, format);
  const invested = format.money(trade.openCost, trade.currency);
  // Until something is booked, the figure is only commission, and no loss to paint red.
  const hasBooked = trade.income.length > 0 || !trade.executions.every(addsUnits);
  const tone = hasBooked ? toneOf(trade.realizedPnl) : 'muted';
  return (
    <>
      <FigureRow
        variant="figure"
        figures={[
          {
            label: t`Open`,
            value: format.quantity(trade.openQuantity),
            caption:
              trade.openQuantity === trade.enteredQuantity ? t`${invested} invested` : t`of ${entered}`,
            testID: 'open-quantity',
          },
          { ...exposureFigure(trade, format), testID: 'trade-exposure', captionTestID: 'trade-exposure-r' },
        ]}
      />
      <Divider />
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="caption" tone="muted" className="shrink grow">
          {hasBooked || trade.fees === '0' ? t`Realized so far` : t`Realized so far (fees only)`}
        </Text>
        <OneLineText variant="strong" tone={tone} testID="trade-pnl">
          {format.signedMoney(trade.realizedPnl, trade.currency)}
        </OneLineText>
        {trade.rMultiple !== null && (
          <Text variant="caption" tabular tone={tone} testID="trade-r">
            {format.signedR(trade.rMultiple)}
          </Text>
        )}
      </View>
    </>
  );
}

function ClosedSummary({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const { priceCurrency } = trade;
  return (
    <>
      <Headline
        label={t`Realized P&L`}
        value={format.signedMoney(trade.realizedPnl, trade.currency)}
        caption={trade.rMultiple === null ? undefined : format.signedR(trade.rMultiple)}
        tone={toneOf(trade.realizedPnl)}
        testID="trade-pnl"
        captionTestID="trade-r"
      />
      <Divider />
      <FigureRow
        figures={[
          { label: t`Average entry`, value: format.price(trade.averageEntry, priceCurrency) },
          { label: t`Average exit`, value: format.price(trade.averageExit, priceCurrency) },
          { label: t`Hold time`, value: wordHoldTime(holdTimeOf(trade), format), testID: 'hold-time' },
        ]}
      />
    </>
  );
}

export function PositionCard({ trade, onShare }: { trade: Trade; onShare: () => unknown }) {
  const { t } = useLingui();
  const isOpen = trade.state === 'planned' || trade.state === 'active';
  return (
    <Card>
      <View className={cn('flex-row flex-wrap gap-1.5', isOpen && 'pr-10')}>
        <StateChip state={trade.state} testID="trade-state" />
        <DirectionChip direction={trade.direction} />
        <Chip label={t(ASSET_CLASS_NAMES[trade.assetClass])} />
        {!hasPlan(trade) && <Chip label={t`No plan`} />}
        {trade.correctedAt !== null && <Chip label={t`Corrected`} icon="edit" testID="trade-corrected" />}
        {trade.isPublic && <Chip label={t`Public`} icon="public" />}
      </View>
      {trade.state === 'active' && <ActiveSummary trade={trade} />}
      {trade.state === 'closed' && <ClosedSummary trade={trade} />}
      {trade.activatedAt === null && hasPlan(trade) && <PlanSummary trade={trade} />}
      {isOpen && (
        <IconButton
          icon="share"
          variant="plain"
          tone="accent"
          className="absolute right-1 top-1"
          label={t`Share`}
          onPress={onShare}
        />
      )}
    </Card>
  );
}
