import { useLingui } from '@lingui/react/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useRef } from 'react';
import { View } from 'react-native';
import {
  Button,
  Divider,
  LongList,
  OneLineText,
  SectionLabel,
  Sheet,
  Text,
  Touchable,
  storeOrWarn,
  useHasSettled,
} from '@/components';
import { periodText } from '@/domain/calendar/period-words';
import { filterParts } from '@/domain/figures/filter-words';
import { figuresFilter } from '@/domain/figures/period-figures';
import { DirectionChip } from '@/domain/trade/trade-chips';
import { openTrade } from '@/domain/trade/trade-row';
import type { DashboardView, Explanation, Topic, TradeLine } from './view';
import { tradeCountText } from './words';

/** Up to this many trades, the sheet is only as tall as they are. */
const SHORT_LIST = 3;
const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

function SumLine({ operator, label, children }: { operator?: string; label: string; children: ReactNode }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Text tone="muted" className="min-w-3.5 text-center">
        {operator}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="muted" className="shrink">
          {label}
        </Text>
        <View className="max-w-full grow items-end">{children}</View>
      </View>
    </View>
  );
}

function Working({ explanation, onClose }: { explanation: Explanation; onClose: () => void }) {
  const { t } = useLingui();
  const { label, definition, value, tone, terms, note, listing, filter } = explanation;
  const narrow = () => {
    onClose();
    return storeOrWarn(() => figuresFilter.set({ ...figuresFilter.get(), ...filter }));
  };
  return (
    <View className="gap-3">
      <Text className="px-1">{definition}</Text>
      <View testID="explain-sum" className="gap-2 rounded-card bg-fill p-3.5">
        {terms.map((term, index) => (
          <SumLine key={index} operator={term.operator} label={term.label}>
            <OneLineText className="font-medium">{term.value}</OneLineText>
          </SumLine>
        ))}
        {terms.length > 0 && <Divider />}
        <SumLine operator={terms.some((term) => term.operator) ? '=' : undefined} label={label}>
          <OneLineText variant="figure" tone={tone} testID="explain-value">
            {value}
          </OneLineText>
        </SumLine>
      </View>
      {note ? (
        <Text variant="caption" tone="muted" tabular className="px-1">
          {note}
        </Text>
      ) : null}
      {filter && (
        <Button
          variant="tinted"
          size="small"
          icon="filter"
          label={t`Show only these trades`}
          onPress={narrow}
        />
      )}
      {listing.trades.length > 0 && (
        <SectionLabel className="px-1 pb-1 pt-2" action={<Text variant="label">{listing.heading}</Text>}>
          {tradeCountText(listing.trades.length)}
        </SectionLabel>
      )}
    </View>
  );
}

function Line({ id, line }: { id: string; line: TradeLine }) {
  return (
    <Touchable
      testID="trade-row"
      onPress={() => openTrade(id)}
      className="min-h-14 justify-center gap-0.5 border-t border-line px-1 py-2"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="shrink">
          {line.ticker}
        </Text>
        <DirectionChip direction={line.direction} />
        <Text
          variant="strong"
          tabular
          tone={line.tone}
          testID="trade-value"
          className="shrink grow text-right"
        >
          {line.value}
        </Text>
      </View>
      <Text variant="caption" tone="muted" tabular>
        {line.caption}
      </Text>
    </Touchable>
  );
}

interface TradeListProps {
  explanation: Explanation;
  onClose: () => void;
  /** Outlives the list, which is unmounted while one of its trades is open. */
  offsetRef: RefObject<number>;
  wasShown: boolean;
}

function TradeList({ explanation, onClose, offsetRef, wasShown }: TradeListProps) {
  const list = useRef<FlashListRef<{ id: string }>>(null);
  const { trades, lineAt } = explanation.listing;
  return (
    <LongList
      ref={list}
      data={trades}
      startsWhole={wasShown}
      keyExtractor={(trade) => trade.id}
      renderItem={({ item, index }) => <Line id={item.id} line={lineAt(index)} />}
      ListHeaderComponent={<Working {...{ explanation, onClose }} />}
      contentContainerStyle={LIST_PADDING}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLoad={() => list.current?.scrollToOffset({ offset: offsetRef.current, animated: false })}
    />
  );
}

interface ExplainSheetProps {
  view: DashboardView;
  topic: Topic;
  open: boolean;
  onClose: () => void;
}

/** A figure's definition, its sum in the user's own numbers, and the trades behind it. */
export function ExplainSheet({ view, topic, open, onClose }: ExplainSheetProps) {
  const { t } = useLingui();
  const offsetRef = useRef(0);
  const wasShown = useHasSettled();
  const explanation = topic(view);
  const { trades, lineAt } = explanation.listing;
  const isShort = trades.length <= SHORT_LIST;
  const { period, filter = {} } = view.options;
  const scope = [
    explanation.isAboutNow ? t`Open now` : periodText(period, view.format),
    ...filterParts(filter).map(({ name }) => name),
  ];
  return (
    <Sheet
      testID="explain-sheet"
      title={explanation.title}
      subtitle={scope.join(' · ')}
      scroll={isShort}
      {...{ open, onClose }}
    >
      {isShort ? (
        <View>
          <Working {...{ explanation, onClose }} />
          {trades.map(({ id }, place) => (
            <Line key={id} id={id} line={lineAt(place)} />
          ))}
        </View>
      ) : (
        <TradeList {...{ explanation, onClose, offsetRef, wasShown }} />
      )}
    </Sheet>
  );
}
