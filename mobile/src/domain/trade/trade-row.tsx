import type { TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View, useWindowDimensions } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Touchable, OneLineText, Text, Chip, cn, useTextWidth } from '@/components';
import { DirectionChip, StateChip } from './trade-chips';
import { tradeRowText } from './trade-row-text';

export function openTrade(id: string): void {
  router.navigate(`/trade/${encodeURIComponent(id)}`);
}

const TAGS_SHOWN = 2;
const DETAILS_WIDTH = 136;
/** On a narrower screen the prices would wrap beside the result, so it takes a line of its own. */
const TWO_COLUMNS_WIDTH = 360;

function Labels({ setup, tags }: Pick<TradeSummary, 'setup' | 'tags'>) {
  const format = useFormat();
  if (setup === null && tags.length === 0) return null;
  return (
    <View className="w-full flex-row flex-wrap gap-1.5 pt-0.5">
      {setup !== null && <Chip label={setup} tone="accent" />}
      {tags.slice(0, TAGS_SHOWN).map((tag) => (
        <Chip key={tag} label={tag} />
      ))}
      {tags.length > TAGS_SHOWN && <Chip label={`+${format.count(tags.length - TAGS_SHOWN)}`} />}
    </View>
  );
}

interface TradeRowProps {
  trade: TradeSummary;
  /** Opens Trade Detail unless given. */
  onPress?: (id: string) => void;
  /** A card on the page, or a wash inside a sheet. */
  surface?: 'card' | 'fill';
}

export function TradeRow({ trade, onPress = openTrade, surface = 'card' }: TradeRowProps) {
  const { t } = useLingui();
  const textWidth = useTextWidth();
  const isNarrow = useWindowDimensions().width < textWidth(TWO_COLUMNS_WIDTH);
  const { prices, caption, date, result } = tradeRowText(trade, useFormat());
  return (
    <Touchable
      testID="trade-row"
      onPress={() => onPress(trade.id)}
      className={cn(
        'flex-row flex-wrap gap-x-3 gap-y-1 rounded-card px-3.5 py-3',
        surface === 'card' ? 'bg-card' : 'bg-fill',
      )}
    >
      {/* A result too wide for the room that the details leave drops beneath them. */}
      <View
        className="min-w-0 shrink grow gap-0.5"
        style={{ flexBasis: isNarrow ? '100%' : textWidth(DETAILS_WIDTH) }}
      >
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5 pb-0.5">
          <Text variant="title" className="mr-0.5 min-w-0 shrink">
            {trade.ticker}
          </Text>
          <DirectionChip direction={trade.direction} />
          {trade.state !== 'closed' && <StateChip state={trade.state} />}
          {trade.isFlagged && <Chip label={t`Needs review`} tone="warning" />}
        </View>
        <Text variant="caption" tabular>
          {prices}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted" numberOfLines={trade.endedAt === null ? undefined : 1}>
            {caption}
          </Text>
        ) : null}
      </View>
      <View
        className={cn(
          'max-w-full justify-between',
          isNarrow ? 'w-full flex-row flex-wrap items-baseline gap-x-3' : 'ml-auto items-end',
        )}
      >
        <Text variant="label" tabular className="pt-0.5 font-normal normal-case tracking-normal">
          {date}
        </Text>
        {result && (
          <View
            className={cn('max-w-full', isNarrow ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end')}
          >
            <OneLineText variant="title" tone={result.tone}>
              {result.figure}
            </OneLineText>
            {result.caption ? (
              <Text
                variant="caption"
                tabular
                tone={result.tone === 'foreground' ? 'muted' : result.tone}
                className="text-right"
              >
                {result.caption}
              </Text>
            ) : null}
          </View>
        )}
      </View>
      <Labels setup={trade.setup} tags={trade.tags} />
    </Touchable>
  );
}
