import { type ImportedChange, sumOfProducts } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Banner, Card, SignedFigure, Text } from '@/components';
import { DirectionChip, StateChip } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';
import type { ImportFlow } from '../use-import';
import type { TablePreview } from '../steps/table-file';
import { Decisions } from './decisions';
import { FileFacts } from './file-facts';
import { FileLine, LeftOutRows } from './left-out-rows';
import { wordFlag } from './row-words';
import { ShortList } from './short-list';
import { TradeCounts } from './trade-counts';

function TradeLine({ change }: { change: ImportedChange }) {
  const { t } = useLingui();
  const format = useFormat();
  const { trade } = change.after();
  const { state, realizedPnl, currency } = trade;
  const quantity = format.quantity(trade.enteredQuantity);
  const price = format.price(trade.averageEntry, trade.priceCurrency);
  const date = format.date(trade.closedAt ?? trade.activatedAt);
  return (
    <View accessible testID="import-trade" className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="strong" className="shrink">
          {trade.ticker}
        </Text>
        <DirectionChip direction={trade.direction} />
        <View className="ml-auto max-w-full">
          {state === 'closed' ? (
            <SignedFigure variant="strong" value={realizedPnl}>
              {format.signedMoney(realizedPnl, currency)}
            </SignedFigure>
          ) : (
            <StateChip state={state} />
          )}
        </View>
      </View>
      <Text variant="caption" tone="muted" tabular>{t`${quantity} at ${price} · ${date}`}</Text>
    </View>
  );
}

/** The closed trades' P&L. Currencies are never added together. */
function Totals({ trades }: { trades: readonly ImportedChange[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const closed = trades.filter(({ pnl }) => pnl !== null);
  if (closed.length === 0) return null;
  const count = closed.length;
  return (
    <Card className="items-center">
      {[...new Set(closed.map(({ currency }) => currency))].map((currency) => {
        const total = sumOfProducts(
          closed.filter((trade) => trade.currency === currency).map(({ pnl }) => [pnl!]),
        );
        return (
          <SignedFigure key={currency} variant="display" value={total} testID={`import-pnl-${currency}`}>
            {format.signedMoney(total, currency)}
          </SignedFigure>
        );
      })}
      <Text
        tone="muted"
        className="text-center"
      >{t`Net P&L of ${plural(count, { one: '# closed trade', other: '# closed trades' })}`}</Text>
    </Card>
  );
}

const latestFirst = (changes: ImportedChange[]): ImportedChange[] => changes.sort((a, b) => b.at - a.at);

/** All that importing a broker's file or a spreadsheet would do. */
export function TablePreviewCards({ preview, flow }: { preview: TablePreview; flow: ImportFlow }) {
  const { t } = useLingui();
  const { file, plan } = preview;
  const trades = latestFirst(plan.changes.filter(({ kind }) => kind !== 'removed'));
  const addedCount = plan.changes.filter(({ kind }) => kind === 'added').length;
  const unreadable = plan.leftOut.filter(({ reason }) => reason === 'unreadable').length;
  return (
    <>
      <Totals trades={trades} />
      <TradeCounts added={addedCount} updated={trades.length - addedCount} unchanged={plan.unchangedCount} />
      {plan.changes.length === 0 &&
        (plan.unchangedCount > 0 ? (
          <Banner kind="neutral" icon="check" message={t`There is nothing new to add.`} />
        ) : (
          <Banner kind="warning" message={t`These rows make no trade. See why under Rows left out.`} />
        ))}
      {unreadable > 0 && (
        <Banner
          kind="warning"
          message={t`${plural(unreadable, { one: '# row', other: '# rows' })} could not be read. See why under Rows left out.`}
        />
      )}
      <FileFacts preview={preview} flow={flow} />
      <ShortList
        title={t`Rows to check`}
        items={plan.flagged}
        render={(row) => <FileLine file={file} line={row.line} ticker={row.ticker} remark={wordFlag(row)} />}
      />
      <Decisions preview={preview} flow={flow} />
      <ShortList
        title={t`Trades`}
        shown={5}
        items={trades}
        render={(change) => <TradeLine change={change} />}
      />
      <ShortList
        title={t`Taken out of your journal`}
        note={t`Earlier imports made these. This file shows that their fills belong to another trade, or to one that is left out.`}
        items={latestFirst(plan.changes.filter(({ kind }) => kind === 'removed'))}
        render={(change) => <TradeLine change={change} />}
      />
      <LeftOutRows file={file} leftOut={plan.leftOut} />
    </>
  );
}
