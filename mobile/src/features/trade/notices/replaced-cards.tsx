import {
  type Replaced,
  type Trade,
  type TradeLog,
  applyCommand,
  dismissReplaced,
  takeReplaced,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, Card, Text, ValueLine } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import type { TradeActions } from '../use-trade-actions';
import { wordReplaced } from './replaced-words';

interface ReplacedCardsProps {
  trade: Trade;
  log: TradeLog;
  actions: TradeActions;
}

function ReplacedCard({ trade, log, actions, replaced }: ReplacedCardsProps & { replaced: Replaced }) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const { title, lines, text } = wordReplaced(replaced, trade, format);
  const take = takeReplaced(replaced.id);
  const taken = applyCommand(log, take, journal.commandContext());
  const obstacle = taken.ok ? null : wordRefusal(taken.refusal, trade, format);
  const pnl = taken.ok && taken.trade.realizedPnl !== trade.realizedPnl ? taken.trade.realizedPnl : null;
  const when = format.dateTime(replaced.updatedAt);
  return (
    <Card label={title} testID="replaced">
      <Text variant="caption" tone="muted">
        {t`Entered on ${when}. A change from another device took its place.`}
      </Text>
      {lines.map(([label, value]) => (value ? <ValueLine key={label} label={label} value={value} /> : null))}
      {text ? <Text selectable>{text}</Text> : null}
      {pnl !== null && (
        <ValueLine label={t`P&L with this instead`} value={format.signedMoney(pnl, trade.currency)} />
      )}
      {obstacle !== null && (
        <Text variant="caption" tone="warning">{t`It can't be used now. ${obstacle}.`}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          className="max-w-full grow"
          label={t`Dismiss`}
          onPress={() => actions.apply(dismissReplaced(replaced.id), t`Dismissed`)}
        />
        {taken.ok && (
          <Button
            size="small"
            variant="tinted"
            className="max-w-full grow"
            label={t`Use this instead`}
            onPress={() => actions.apply(take, t`Trade updated`)}
          />
        )}
      </View>
    </Card>
  );
}

/** Whatever lost to a change from another device, so that nothing typed vanishes unseen. */
export function ReplacedCards(props: ReplacedCardsProps) {
  return props.trade.replaced.map((replaced) => (
    <ReplacedCard key={replaced.id} replaced={replaced} {...props} />
  ));
}
