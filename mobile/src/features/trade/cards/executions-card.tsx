import {
  type Execution,
  type Money,
  type Split,
  type Trade,
  needsRate,
  negated,
  pnlOfExits,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Divider, Icon, OneLineText, SignedFigure, Text, Touchable, ValueLine } from '@/components';
import { wordRate } from '@/domain/currency/rate-words';
import { joinPhrases } from '@/domain/trade/phrases';
import { useFormat } from '@/i18n/use-format';
import { wordFill, wordLot, wordSplit } from '../trade-words';
import type { TradeActions } from '../use-trade-actions';

interface LedgerRowProps {
  title: string;
  value?: string;
  caption: string;
  /** What it booked, in the trade's currency. */
  pnl?: Money | null;
  currency: string;
  warning?: string;
  onPress?: () => unknown;
  testID: string;
}

function LedgerRow({
  title,
  value,
  caption,
  pnl = null,
  currency,
  warning,
  onPress,
  testID,
}: LedgerRowProps) {
  const format = useFormat();
  const row = { testID, className: 'min-h-11 flex-row items-center gap-1.5' };
  const text = (
    <View className="min-w-0 flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {value ? <OneLineText className="font-medium">{value}</OneLineText> : null}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="caption" tone="muted" tabular className="shrink">
          {caption}
        </Text>
        {pnl !== null && (
          <SignedFigure value={pnl} variant="caption" className="ml-auto font-medium">
            {format.signedMoney(pnl, currency)}
          </SignedFigure>
        )}
      </View>
      {warning ? (
        <Text variant="caption" tone="warning" tabular>
          {warning}
        </Text>
      ) : null}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...row}>
      {text}
      <Icon name="chevronRight" size={16} tone="muted" />
    </Touchable>
  ) : (
    <View accessible {...row}>
      {text}
    </View>
  );
}

interface FillRowProps extends Pick<LedgerRowProps, 'pnl' | 'onPress' | 'testID'> {
  trade: Trade;
  fill: Execution;
}

export function FillRow({ trade, fill, pnl, onPress, testID }: FillRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const fee = format.money(fill.fee, trade.currency);
  const rebate = format.money(negated(fill.fee), trade.currency);
  const traded = wordLot(fill.traded, trade, format);
  const recorded = format.quantity(fill.recordedQuantity);
  const extras = joinPhrases([
    fill.fee !== '0' && (fill.fee.startsWith('-') ? t`rebate ${rebate}` : t`fee ${fee}`),
    needsRate(trade) && wordRate(fill.rate, trade, format),
    fill.traded.quantity !== fill.quantity && t`traded as ${traded}`,
  ]);
  return (
    <LedgerRow
      testID={testID}
      title={wordFill(fill, trade)}
      value={wordLot(fill, trade, format)}
      caption={[format.dateTime(fill.at), extras].filter(Boolean).join('\u00a0· ')}
      pnl={pnl}
      currency={trade.currency}
      warning={fill.recordedQuantity === fill.quantity ? undefined : t`Recorded as ${recorded}`}
      onPress={onPress}
    />
  );
}

interface LedgerProps {
  trade: Trade;
  actions: TradeActions;
}

/** A split goes before the first fill at or after its time. */
function inOrder({ executions, splits }: Trade): (Execution | Split)[] {
  const rows: (Execution | Split)[] = [...executions];
  for (const split of splits) {
    const next = rows.findIndex(({ at }) => at >= split.at);
    rows.splice(next < 0 ? rows.length : next, 0, split);
  }
  return rows;
}

/** Every fill and split in order, each exit with what it booked before fees. */
export function ExecutionsCard({ trade, actions }: LedgerProps) {
  const { t } = useLingui();
  const format = useFormat();
  if (trade.executions.length === 0) return null;
  const { currency } = trade;
  const booked = pnlOfExits(trade);
  // A closed trade is corrected as a whole, from its menu, unless a merge left its fills out of balance.
  const canCorrect =
    trade.state === 'active' || trade.executions.some((fill) => fill.recordedQuantity !== fill.quantity);
  const invitation = <Text variant="caption" tone="muted">{t`Tap one to correct it`}</Text>;
  return (
    <Card label={t`Executions`} action={canCorrect && invitation}>
      {inOrder(trade).map((row) =>
        'kind' in row ? (
          <FillRow
            key={row.id}
            testID="execution"
            trade={trade}
            fill={row}
            pnl={booked.get(row.id)}
            onPress={canCorrect ? () => actions.openSheet({ kind: 'correct', fill: row }) : undefined}
          />
        ) : (
          <LedgerRow
            key={row.id}
            testID="split"
            title={wordSplit(row, format)}
            caption={format.dateTime(row.at)}
            currency={currency}
            onPress={
              trade.state === 'active' ? () => actions.openSheet({ kind: 'split', split: row }) : undefined
            }
          />
        ),
      )}
      {trade.fees !== '0' && (
        <>
          <Divider />
          <ValueLine
            label={t`Fees`}
            value={format.signedMoney(negated(trade.fees), currency)}
            testID="fees"
          />
        </>
      )}
    </Card>
  );
}

export function IncomeCard({ trade, actions }: LedgerProps) {
  const { t } = useLingui();
  const format = useFormat();
  if (trade.income.length === 0) return null;
  return (
    <Card label={t`Income and costs`}>
      {trade.income.map((income) => (
        <LedgerRow
          key={income.id}
          testID="income"
          title={income.label ?? (income.amount.startsWith('-') ? t`Cost` : t`Income`)}
          caption={format.date(income.at)}
          pnl={income.amount}
          currency={trade.currency}
          onPress={() => actions.openSheet({ kind: 'income', income })}
        />
      ))}
    </Card>
  );
}
