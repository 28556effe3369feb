import {
  type LadderShape,
  MAX_TARGETS,
  evenWeights,
  isPositive,
  parseAmount,
  restOfWeight,
  weightLeft,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, FieldError, SectionLabel } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { type EditorTarget, emptyTarget, targetsFromShape } from '../form/editor-values';
import { type Fault, flipPlace, messageAt } from '../form/faults';
import type { FormControls } from '../form/form-controls';
import type { Reading } from '../form/read-values';
import { TemplateChips } from '../templates/template-chips';
import { TemplatesButton } from '../templates/templates-sheet';
import { TargetRow } from './target-row';
import { WeightBar } from './weight-bar';

interface TargetsCardProps {
  targets: EditorTarget[];
  /** May be a keystroke behind `targets`. */
  reading: Reading;
  faults: readonly Fault[];
  isSizeSettled: boolean;
  controls: FormControls;
}

export function TargetsCard({ targets, reading, faults, isSizeSettled, controls }: TargetsCardProps) {
  const { t } = useLingui();
  const format = useFormat();
  const [lastSwap, setLastSwap] = useState<{ before: EditorTarget[]; after: EditorTarget[] } | null>(null);
  const { draft, whole, account } = reading;
  const weights = draft.targets.map(({ weightPct }) => weightPct);
  const isTotalOff = weightLeft(weights) !== '0';
  const flipAt = flipPlace(faults);
  const weightsError = messageAt(faults, 'weights');

  /** For a tap that replaces what was typed: it can be undone until the targets next change. */
  const swap = (change: (before: EditorTarget[]) => EditorTarget[]) => {
    const before = controls.values().targets;
    const after = change(before);
    haptics.select();
    setLastSwap({ before, after });
    controls.set({ targets: after });
  };
  const applyShape = (shape: LadderShape) => swap((before) => targetsFromShape(shape, before, format.locale));
  const remove = (index: number) => swap((before) => before.filter((_, at) => at !== index));
  const splitEvenly = () =>
    swap((before) =>
      evenWeights(before.length).map((weight, at) => ({ ...before[at]!, weight: format.typed(weight) })),
    );
  const add = () => {
    const before = controls.values().targets;
    if (before.length >= MAX_TARGETS) return;
    const left = weightLeft(before.map(({ weight }) => parseAmount(weight, format.locale)));
    controls.focus.focusOnceShown(`price-${before.length}`);
    controls.set({ targets: [...before, emptyTarget(before, isPositive(left) ? format.typed(left) : '')] });
  };

  return (
    <Card className="gap-1 pt-1">
      <SectionLabel
        action={
          <View className="-mr-3 flex-row flex-wrap">
            {lastSwap?.after === targets && (
              <Button
                variant="plain"
                size="small"
                className="px-3"
                label={t`Undo`}
                onPress={() => controls.set({ targets: lastSwap.before })}
              />
            )}
            <TemplatesButton current={null} onApply={applyShape} />
          </View>
        }
      >
        {t`Targets`}
      </SectionLabel>
      <TemplateChips onApply={applyShape} />
      {targets.map((target, index) => (
        <TargetRow
          key={target.key}
          index={index}
          target={target}
          assetClass={draft.assetClass}
          direction={draft.direction}
          entry={draft.entry}
          stop={draft.stop}
          currency={account.currency}
          units={whole?.sized.targetQuantities[index]}
          flagsNoUnits={isSizeSettled}
          rest={isTotalOff ? restOfWeight(weights, index) : null}
          priceError={messageAt(faults, `price-${index}`, `r-${index}`)}
          weightError={messageAt(faults, `weight-${index}`)}
          offersFlip={flipAt === `price-${index}` || flipAt === `r-${index}`}
          isLast={index === targets.length - 1}
          onRemove={targets.length > 1 ? remove : undefined}
          controls={controls}
        />
      ))}
      <View ref={controls.focus.refFor('weights')} collapsable={false} className="gap-3 pt-4">
        <WeightBar weights={weights} />
        <View className="flex-row flex-wrap gap-2">
          {targets.length < MAX_TARGETS && (
            <Button
              variant="tinted"
              size="small"
              icon="add"
              className="grow px-3"
              label={t`Add target`}
              testID="add-target"
              onPress={add}
            />
          )}
          {targets.length > 1 && (
            <Button
              variant="secondary"
              size="small"
              className="grow px-3"
              label={t`Split evenly`}
              testID="split-evenly"
              onPress={splitEvenly}
            />
          )}
        </View>
        {weightsError ? <FieldError testID="weights-error">{weightsError}</FieldError> : null}
      </View>
    </Card>
  );
}
