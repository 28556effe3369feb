import { type Trade, holdTimeOf, initialLevelsOf, sizePosition } from '@journal/core';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Chip, Divider, OneLineText, IconButton, Text, toneOf, cn } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { ASSET_CLASS_NAMES, DirectionChip, StateChip } from '@/domain/trade/trade-chips';
import { type Format, useFormat } from '@/i18n/use-format';
import { type Figure, exposureFigure } from '../trade-words';

function headline(trade: Trade, format: Format): Figure {
  if (trade.realizedPnl === null) {
    const day = format.date(trade.cancelledAt);
    return {
      label: trade.cancelledAt ? t`Cancelled on ${day}` : t`Position size`,
      value: wordUnits(trade.quantity, trade.assetClass, format),
      tone: trade.cancelledAt ? 'muted' : undefined,
      testID: 'trade-quantity',
    };
  }
  return {
    label: trade.state === 'closed' ? t`Realized P&L` : t`Realized so far`,
    value: format.signedMoney(trade.realizedPnl, trade.currency),
    caption: format.signedR(trade.rMultiple),
    tone: toneOf(trade.realizedPnl),
    testID: 'trade-pnl',
  };
}

function keyFigures(trade: Trade, format: Format): Figure[] {
  const { currency } = trade;
  const averageEntry = {
    label: t`Average entry`,
    value: format.price(trade.averageEntry, currency),
    testID: 'average-entry',
  };
  if (trade.state === 'closed') {
    return [
      { label: t`Hold time`, value: format.holdTime(holdTimeOf(trade)), testID: 'hold-time' },
      averageEntry,
      { label: t`Average exit`, value: format.price(trade.averageExit, currency) },
    ];
  }
  if (trade.openPnlAtStop !== null) {
    const entered = format.quantity(trade.enteredQuantity);
    const open = format.quantity(trade.openQuantity);
    return [
      { label: t`Open`, value: open, caption: t`of ${entered}`, testID: 'open-quantity' },
      averageEntry,
      { ...exposureFigure(trade.openPnlAtStop, trade, format), testID: 'trade-exposure' },
    ];
  }
  const { positionValue } = sizePosition({ ...trade, ...initialLevelsOf(trade) });
  return [
    { label: t`Risk`, value: format.money(trade.riskAmount, currency), testID: 'trade-risk' },
    { label: t`Planned R:R`, value: format.ratio(trade.plannedRR) },
    { label: t`Position value`, value: format.money(positionValue, currency) },
  ];
}

/** Three to a line, or fewer where a long figure or large text needs the room. */
function KeyFigure({ label, value, caption, tone, testID }: Figure) {
  return (
    <View accessible className="min-w-16 max-w-full grow gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <OneLineText variant="title" tone={tone} testID={testID}>
        {value}
      </OneLineText>
      {caption ? (
        <OneLineText variant="caption" tone="muted">
          {caption}
        </OneLineText>
      ) : null}
    </View>
  );
}

export function SummaryCard({ trade, onShare }: { trade: Trade; onShare: () => unknown }) {
  const { i18n } = useLingui();
  const format = useFormat();
  const { label, value, caption, tone, testID } = headline(trade, format);
  const isOpen = trade.state === 'planned' || trade.state === 'active';
  return (
    <Card>
      <View className={cn('flex-row flex-wrap gap-1.5', isOpen && 'pr-12')}>
        <StateChip state={trade.state} testID="trade-state" />
        <DirectionChip direction={trade.direction} />
        <Chip label={i18n._(ASSET_CLASS_NAMES[trade.assetClass])} />
        {trade.isPublic && <Chip label={t`Public`} icon="public" />}
      </View>
      <View accessible>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <OneLineText variant="display" tone={tone} testID={testID}>
            {value}
          </OneLineText>
          {caption ? (
            <OneLineText variant="figure" tone={tone} testID="trade-r">
              {caption}
            </OneLineText>
          ) : null}
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        {keyFigures(trade, format).map((figure) => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </View>
      {isOpen && (
        <IconButton
          icon="share"
          variant="filled"
          className="absolute right-3 top-3"
          label={t`Share`}
          onPress={onShare}
        />
      )}
    </Card>
  );
}
