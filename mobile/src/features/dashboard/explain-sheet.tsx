import type { TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, OneLineText, SectionLabel, Sheet, Text, toneOf, ListCell } from '@/components';
import { TradeRow } from '@/domain/trade/trade-row';
import { useFinishedTrades } from '@/storage/journal-hooks';
import type { DashboardView, Explanation, Topic } from './view';
import { periodText, tradeCountText } from './words';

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

function Working({ explanation }: { explanation: Explanation }) {
  const { label, definition, value, sign, terms, note, trades } = explanation;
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
          <OneLineText variant="figure" tone={toneOf(sign)} testID="explain-value">
            {value}
          </OneLineText>
        </SumLine>
      </View>
      {note ? (
        <Text variant="caption" tone="muted" tabular className="px-1">
          {note}
        </Text>
      ) : null}
      {trades.length > 0 && (
        <SectionLabel className="px-1 pt-2">{tradeCountText(trades.length)}</SectionLabel>
      )}
    </View>
  );
}

function Row({ trade }: { trade: TradeSummary }) {
  return (
    <View className="pt-2">
      <TradeRow trade={trade} surface="fill" />
    </View>
  );
}

interface ExplainSheetProps {
  view: DashboardView;
  topic: Topic;
  open: boolean;
  onClose: () => void;
}

/** A figure's definition, its sum in the user's own numbers, and the trades behind it. */
export function ExplainSheet({ view, topic, ...sheet }: ExplainSheetProps) {
  const { t } = useLingui();
  const finished = useFinishedTrades();
  const explanation = topic(view);
  const byId = new Map([...(finished ?? []), ...view.open.trades].map((trade) => [trade.id, trade]));
  const trades = explanation.trades.flatMap(({ id }) => byId.get(id) ?? []);
  const isShort = trades.length <= SHORT_LIST;
  return (
    <Sheet
      testID="explain-sheet"
      title={explanation.title}
      subtitle={explanation.isAboutNow ? t`Open now` : periodText(view.options.period)}
      scroll={isShort}
      {...sheet}
    >
      {isShort ? (
        <View>
          <Working explanation={explanation} />
          {trades.map((trade) => (
            <Row key={trade.id} trade={trade} />
          ))}
        </View>
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          data={trades}
          keyExtractor={(trade) => trade.id}
          renderItem={({ item }) => <Row trade={item} />}
          ListHeaderComponent={<Working explanation={explanation} />}
          contentContainerStyle={LIST_PADDING}
        />
      )}
    </Sheet>
  );
}
