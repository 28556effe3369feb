import {
  MAX_TARGETS,
  type Trade,
  type TradeLog,
  adjustTrade,
  applyCommand,
  parseAmount,
  restOfWeight,
  initialLevelsOf,
  weightsTotal,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Fragment } from 'react';
import { Button, Card, ChipRow, Divider, FieldError, FilterChip, ValueLine, shieldTaps } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { TargetFields } from '@/domain/ladder/target-fields';
import { useFormat } from '@/i18n/use-format';
import { newId } from '@/platform/new-id';
import { useJournal } from '@/storage/current-journal';
import { wordTarget } from '../trade-words';
import type { DraftTarget } from './edit-draft';
import type { InlineEdits } from './use-inline-edits';

interface TargetsFormProps {
  trade: Trade;
  log: TradeLog;
  targets: DraftTarget[];
  edits: InlineEdits;
}

/** Takes the ladder's place while its open targets are edited. */
export function TargetsForm({ trade, log, targets, edits }: TargetsFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const weights = targets.map(({ weight }) => parseAmount(weight, format.locale));
  const total = weightsTotal(weights);
  const adjusted =
    edits.adjustment && applyCommand(log, adjustTrade(edits.adjustment), journal.commandContext());
  const resplit = adjusted?.ok ? adjusted.trade.targets : [];
  const openCount = targets.length - trade.targets.filter(({ hitAt }) => hitAt).length;

  const update = (id: string, change: Partial<DraftTarget>) =>
    edits.change({
      targets: targets.map((target) => (target.id === id ? { ...target, ...change } : target)),
    });
  const rearrange = (next: DraftTarget[]) => {
    shieldTaps();
    edits.change({ targets: next });
  };

  function row(target: DraftTarget, index: number) {
    const hit = trade.targets.find(({ id, hitAt }) => hitAt && id === target.id);
    if (hit) {
      const value = `${format.price(hit.price, trade.currency)} · ${format.percent(hit.weightPct)}`;
      return <ValueLine label={wordTarget(index)} value={value} caption={t`Hit, so it is fixed`} />;
    }
    const units = resplit.find(({ id }) => id === target.id)?.quantity;
    const rest = total === '100' ? null : restOfWeight(weights, index);
    return (
      <TargetFields
        index={index}
        value={target}
        onChange={(change) => update(target.id, change)}
        levels={initialLevelsOf(trade)}
        currency={trade.currency}
        caption={units && wordUnits(units, trade.assetClass, format)}
        priceError={edits.errors[`targetPrice${index}`]}
        weightError={edits.errors[`targetWeight${index}`]}
        onRemove={openCount > 1 ? () => rearrange(targets.filter((other) => other !== target)) : undefined}
      >
        {rest !== null && (
          <ChipRow>
            <FilterChip
              label={t`Give the rest to this target`}
              onPress={() => {
                shieldTaps();
                update(target.id, { weight: format.typed(rest) });
              }}
            />
          </ChipRow>
        )}
      </TargetFields>
    );
  }

  return (
    <Card label={t`Targets`}>
      {targets.map((target, index) => (
        <Fragment key={target.id}>
          {row(target, index)}
          <Divider />
        </Fragment>
      ))}
      <ValueLine
        label={t`Total weight`}
        value={format.percent(total)}
        tone={total === '100' ? undefined : 'warning'}
      />
      {edits.errors.targets ? <FieldError>{edits.errors.targets}</FieldError> : null}
      {targets.length < MAX_TARGETS && (
        <Button
          size="small"
          variant="tinted"
          icon="add"
          label={t`Add target`}
          testID="add-target"
          onPress={() => rearrange([...targets, { id: newId(), price: '', r: null, weight: '' }])}
        />
      )}
    </Card>
  );
}
