import {
  type LadderShape,
  MAX_TARGETS,
  amountAsTyped,
  evenWeights,
  isPositive,
  movePct,
  parseAmount,
  planOutcomes,
  weightLeft,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, Card, SectionLabel } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { targetWidths } from '@/domain/ladder/target-widths';
import { WeightTotal } from '@/domain/ladder/weight-total';
import { messageAt } from '@/domain/plan/field-problems';
import { joinPhrases } from '@/domain/trade/phrases';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { flipPlace } from '../form/editor-problems';
import { type EditorTarget, emptyTarget, targetsFromShape } from '../form/editor-values';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { TemplateChips } from '../templates/template-chips';
import { TemplatesButton } from '../templates/templates-sheet';
import { useIsLargeText } from '../use-is-large-text';
import { TargetRow } from './target-row';

/** `targets` are as typed now. What is worked out for them may be a keystroke behind. */
function TargetRows({ targets, controls }: { targets: readonly EditorTarget[]; controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const { reading, problems, isSizeSettled } = useFollowing();
  const { draft, whole, levels, pair } = reading;
  const widths = targetWidths(reading.values.targets, levels, format);
  const pnls = whole && planOutcomes(whole.plan, whole.sized).targetPnls;
  const flipAt = flipPlace(problems, reading);

  const captionAt = (index: number) => {
    const price = draft.targets[index]?.price ?? null;
    const units = whole?.sized.targetQuantities[index];
    return joinPhrases([
      levels && price !== null && format.percent(movePct(levels.entry, price), { signed: true, places: 1 }),
      units && wordUnits(units, draft.assetClass, format),
    ]);
  };
  const headings = draft.targets.map((_, index) => ({
    caption: captionAt(index),
    figure: pnls && pnls[index] !== '0' ? format.signedMoney(pnls[index]!, pair.currency) : '',
  }));
  const headingWidth = Math.max(...headings.map(({ caption, figure }) => caption.length + figure.length));
  const warningAt = (index: number) => {
    if (!isSizeSettled) return undefined;
    const price = draft.targets[index]?.price ?? null;
    const twin = draft.targets.findIndex((target) => target.price === price) + 1;
    if (price !== null && twin <= index) return t`This is the same price as target ${twin}`;
    if (whole?.sized.targetQuantities[index] !== '0') return undefined;
    return t`This target gets no units: the position is too small to split this way`;
  };
  return targets.map((target, index) => (
    <TargetRow
      key={target.key}
      index={index}
      target={target}
      assetClass={draft.assetClass}
      direction={draft.direction}
      entry={draft.entry}
      stop={draft.stop}
      currency={pair.priceCurrency}
      {...headings[index]}
      headingWidth={headingWidth}
      priceWidth={widths.price}
      rWidth={widths.r}
      weightWidth={widths.weight}
      priceError={messageAt(problems, `price-${index}`, `r-${index}`)}
      weightError={messageAt(problems, `weight-${index}`)}
      warning={warningAt(index)}
      offersFlip={flipAt === `price-${index}`}
      isLast={index === targets.length - 1}
      isOnly={targets.length === 1}
      controls={controls}
    />
  ));
}

function Weights({ controls }: { controls: FormControls }) {
  const { locale } = useFormat();
  const { reading, problems } = useFollowing();
  // As text, so that it is redrawn only when a weight changes.
  const weights = reading.draft.targets.map(({ weightPct }) => weightPct ?? '').join(' ');
  const error = messageAt(problems, 'weights');
  const giveRest = (index: number, rest: string) => {
    const weight = amountAsTyped(rest, locale);
    controls.set({
      targets: controls.values().targets.map((each, at) => (at === index ? { ...each, weight } : each)),
    });
  };
  if (weights === '100') return null;
  return (
    <View ref={controls.focus.refFor('weights')} collapsable={false}>
      <WeightTotal
        weights={weights.split(' ').map((weight) => weight || null)}
        error={error}
        onGiveRest={giveRest}
      />
    </View>
  );
}

export function TargetsCard({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const { form } = controls;
  const isLargeText = useIsLargeText();
  const count = useStore(form.store, ({ values }) => values.targets.length);

  const replace = (change: (before: EditorTarget[]) => EditorTarget[]) => {
    haptics.select();
    controls.set({ targets: change(controls.values().targets) });
  };
  const applyShape = (shape: LadderShape) =>
    replace((before) => targetsFromShape(shape, before, format.locale));
  const splitEvenly = () =>
    replace((before) =>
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
    <Card className={isLargeText ? 'gap-2.5 pb-1' : 'gap-2.5 pb-1 pt-0'}>
      <View className="-mb-1">
        <SectionLabel
          className="-mb-1.5"
          action={<TemplatesButton onApply={applyShape} />}
        >{t`Targets`}</SectionLabel>
        <TemplateChips onApply={applyShape} />
      </View>
      <form.Field name="targets">
        {({ state }) => <TargetRows targets={state.value} controls={controls} />}
      </form.Field>
      <Weights controls={controls} />
      <View className="-mx-2 -mt-2 flex-row flex-wrap justify-between">
        {count < MAX_TARGETS && (
          <Button
            variant="plain"
            size="small"
            icon="add"
            className="px-2"
            label={t`Add target`}
            testID="add-target"
            onPress={add}
          />
        )}
        {count > 1 && (
          <Button
            variant="plain"
            size="small"
            className="px-3"
            label={t`Split evenly`}
            testID="split-evenly"
            onPress={splitEvenly}
          />
        )}
      </View>
    </Card>
  );
}
