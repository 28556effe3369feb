import { MAX_TARGETS, type RiskedTrade, type TradeLog, initialLevelsOf, parseAmount } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Button, Card, Divider, ValueLine } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { TargetFields } from '@/domain/ladder/target-fields';
import { targetWidths } from '@/domain/ladder/target-widths';
import { WeightTotal } from '@/domain/ladder/weight-total';
import { type Place, messageAt } from '@/domain/plan/field-problems';
import { useFormat } from '@/i18n/use-format';
import { newId } from '@/platform/new-id';
import { wordTarget } from '../trade-words';
import type { DraftTarget } from './edit-draft';
import { type EditForm, useAdjusted, useEditReading } from './edit-form';
import { StopField } from './stop-field';
import { useInlineEdits } from './use-inline-edits';

interface TargetsFormProps {
  trade: RiskedTrade;
  log: TradeLog;
  form: EditForm;
}

/** Takes the ladder's place while its open targets are edited. */
export function TargetsForm({ trade, log, form }: TargetsFormProps) {
  const { t } = useLingui();
  const format = useFormat();
  const edits = useInlineEdits(trade, form);
  const { values, problems, adjustment, changes } = useEditReading(form, trade);
  const adjusted = useAdjusted(log, adjustment);
  const { targets = [] } = values;
  const levels = initialLevelsOf(trade);
  const widths = targetWidths(targets, levels, format);
  const resplit = changes.targets ? (adjusted?.targets ?? []) : trade.targets;
  const hitOf = ({ id }: DraftTarget) => trade.targets.find((target) => target.hitAt && target.id === id);
  const fixed = targets.flatMap((target, index) => (hitOf(target) ? index : []));
  const errorAt = (...places: Place[]) => (values.failure ? messageAt(problems, ...places) : undefined);

  const replace = (next: DraftTarget[]) => edits.type('targets', next);
  const update = (index: number, change: Partial<DraftTarget>) =>
    replace(targets.map((target, place) => (place === index ? { ...target, ...change } : target)));

  function row(target: DraftTarget, index: number) {
    const hit = hitOf(target);
    if (hit) {
      const value = `${format.price(hit.price, trade.priceCurrency)} · ${format.percent(hit.weightPct)}`;
      return (
        <ValueLine key={target.id} label={wordTarget(index)} value={value} caption={t`Hit, so it is fixed`} />
      );
    }
    const units = resplit.find(({ id }) => id === target.id)?.quantity;
    const canRemove = targets.length - fixed.length > 1;
    return (
      <TargetFields
        key={target.id}
        index={index}
        value={target}
        onChange={(change) => update(index, change)}
        levels={levels}
        widths={widths}
        currency={trade.priceCurrency}
        caption={units && wordUnits(units, trade.assetClass, format)}
        priceError={errorAt(`price-${index}`, `r-${index}`)}
        weightError={errorAt(`weight-${index}`)}
        onRemove={canRemove ? () => replace(targets.filter((other) => other !== target)) : undefined}
      />
    );
  }

  return (
    <Card label={t`Targets`}>
      {targets.map(row)}
      <WeightTotal
        weights={targets.map(({ weight }) => parseAmount(weight, format.locale))}
        error={errorAt('weights')}
        fixed={fixed}
        onGiveRest={(index, weight) => update(index, { weight: format.typed(weight) })}
      />
      {targets.length < MAX_TARGETS && (
        <Button
          size="small"
          variant="tinted"
          icon="add"
          label={t`Add target`}
          testID="add-target"
          onPress={() => replace([...targets, { id: newId(), price: '', r: null, weight: '' }])}
        />
      )}
      <Divider />
      <StopField trade={trade} log={log} form={form} />
    </Card>
  );
}
