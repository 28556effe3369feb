import {
  type LostEdit,
  type Trade,
  type TradeLog,
  applyCommand,
  lostEdits,
  restoreEdit,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, Card, Text, ValueLine } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { wordTarget } from '../trade-words';
import type { TradeActions } from '../use-trade-actions';

interface LostEditsProps {
  trade: Trade;
  log: TradeLog;
  actions: TradeActions;
}

function LostEditCard({ trade, log, actions, edit }: LostEditsProps & { edit: LostEdit }) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const { stop, targets, thesis, ...terms } = edit.changes;
  const currency = terms.currency ?? trade.currency;
  const lines: [label: string, value: string | undefined][] = [
    [t`Ticker`, terms.ticker],
    [t`Asset class`, terms.assetClass && t(ASSET_CLASS_NAMES[terms.assetClass])],
    [t`Direction`, terms.direction && t(DIRECTION_NAMES[terms.direction])],
    [t`Currency`, terms.currency],
    [t`Account size`, terms.accountSize && format.money(terms.accountSize, currency)],
    [t`Risk`, terms.riskPct && format.percent(terms.riskPct)],
    [t`Entry`, terms.entry && format.price(terms.entry, currency)],
    [t`Stop`, stop && format.price(stop, currency)],
    ...(targets ?? []).map(({ price, weightPct }, order): [string, string] => [
      wordTarget(order),
      `${format.price(price, currency)} · ${format.percent(weightPct)}`,
    ]),
    [t`Notes`, thesis === '' ? t`Cleared` : undefined],
  ];

  const restored = applyCommand(log, restoreEdit(edit.id), journal.commandContext());
  const hasFixedTerms = trade.state === 'active' && Object.keys(terms).length > 0;
  const hasLiveChange = stop !== undefined || targets !== undefined || thesis !== undefined;
  const canRestore = restored.ok && (!hasFixedTerms || hasLiveChange);
  const obstacle = restored.ok ? null : wordRefusal(restored.refusal, trade, format);
  const when = format.dateTime(edit.updatedAt);
  return (
    <Card label={t`Replaced edit`} testID="lost-edit">
      <Text variant="caption" tone="muted">
        {t`This edit of ${when} was replaced by a newer one from another device.`}
      </Text>
      {lines.map(([label, value]) => value && <ValueLine key={label} label={label} value={value} />)}
      {thesis ? <Text selectable>{thesis}</Text> : null}
      {obstacle !== null || hasFixedTerms ? (
        <Text variant="caption" tone="warning">
          {obstacle === null
            ? t`The trade is active, so only a stop, targets and notes can be restored.`
            : t`It can't be restored. ${obstacle}.`}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          className="grow"
          label={t`Dismiss`}
          onPress={() => actions.dismissEdit(edit.id)}
        />
        {canRestore && (
          <Button
            size="small"
            variant="tinted"
            className="grow"
            label={t`Restore`}
            onPress={() => actions.restoreEdit(edit.id)}
          />
        )}
      </View>
    </Card>
  );
}

/** Edits that lost a conflict, so that none vanishes unseen. */
export function LostEdits(props: LostEditsProps) {
  return lostEdits(props.log).map((edit) => <LostEditCard key={edit.id} edit={edit} {...props} />);
}
