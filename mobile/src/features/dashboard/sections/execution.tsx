import { EXECUTION_PARTS } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Chip, OneLineText, Text, Touchable, useTextWidth } from '@/components';
import {
  type Lapse,
  executionPart,
  executionTotal,
  lossesPastRisk,
  stopsWidened,
} from '../figures/execution-figures';
import { type Figure, readFigure } from '../figures/figure';
import { avgPlannedRR, avgRealizedR } from '../figures/headline-figures';
import { planCapture, targetHitRate } from '../figures/plan-figures';
import { Footnote } from '../parts/figure-parts';
import { MeterRow } from '../parts/meter-row';
import { TitledCard } from '../parts/titled-card';
import { type DashboardView, inOtherUnit } from '../view';

const PARTS = EXECUTION_PARTS.map(executionPart);

interface FigureMeterProps {
  view: DashboardView;
  figure: Figure;
  /** The value that fills the bar. */
  full?: number;
  /** Replaces the figure's own caption. */
  caption?: string;
  /** For a figure whose test id is already on the Overview. */
  isRepeat?: boolean;
}

function FigureMeter({ view, figure, full = 1, caption, isRepeat = false }: FigureMeterProps) {
  const reading = readFigure(view, figure);
  const { label, text, tone, testID, onPress } = reading;
  return (
    <MeterRow
      {...{ label, text, onPress }}
      caption={caption ?? [reading.caption, reading.coverage].filter(Boolean).join(', ')}
      testID={isRepeat ? undefined : testID}
      tone={tone}
      barTone={tone === 'foreground' ? 'accent' : tone}
      share={full > 0 ? Math.abs(Number(figure.value(view))) / full : 0}
    />
  );
}

function CostCard({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { label, text, tone, coverage, testID, onPress } = readFigure(view, executionTotal);
  const other = readFigure(inOtherUnit(view), executionTotal);
  const largest = Math.max(...PARTS.map((part) => Math.abs(Number(part.value(view)))));
  return (
    <TitledCard
      icon="fee"
      title={label}
      caption={coverage ?? t`Your fills against your own levels`}
      testID="execution-cost"
      className="pb-3"
    >
      {view.figures.plannedCount === 0 ? (
        <Text tone="muted">{t`This needs trades that were planned here. Imported and logged trades have no levels to compare with.`}</Text>
      ) : (
        <>
          <Touchable onPress={onPress} className="min-h-11 flex-row flex-wrap items-center gap-x-2.5">
            <OneLineText variant="display" tone={tone} testID={testID}>
              {text}
            </OneLineText>
            <Chip label={other.text} tone={other.tone} />
          </Touchable>
          {PARTS.map((part) => (
            <FigureMeter
              key={part.id}
              view={view}
              figure={part}
              full={largest}
              caption={readFigure(inOtherUnit(view), part).text}
            />
          ))}
        </>
      )}
    </TitledCard>
  );
}

function LapseTile({ view, lapse }: { view: DashboardView; lapse: Lapse }) {
  const count = readFigure(view, lapse.count);
  const cost = readFigure(view, lapse.cost);
  const other = readFigure(inOtherUnit(view), lapse.cost);
  return (
    <Touchable
      onPress={cost.onPress}
      style={{ minWidth: useTextWidth()(132) }}
      className="grow basis-0 rounded-card bg-card p-3.5"
    >
      <Text variant="caption" tone="muted">
        {count.label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5 pb-2">
        <OneLineText variant="figure" testID={count.testID}>
          {count.text}
        </OneLineText>
        <Footnote>{count.caption}</Footnote>
      </View>
      <Footnote>{cost.label}</Footnote>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <OneLineText variant="strong" tone={cost.tone} testID={cost.testID}>
          {cost.text}
        </OneLineText>
        <Footnote>{other.text}</Footnote>
      </View>
    </Touchable>
  );
}

export function ExecutionSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { figures } = view;
  const longest = Math.max(figures.avgPlannedRR ?? 1, Math.abs(figures.avgRealizedR ?? 0));
  return (
    <>
      <CostCard view={view} />
      <View className="flex-row flex-wrap gap-3">
        <LapseTile view={view} lapse={lossesPastRisk} />
        <LapseTile view={view} lapse={stopsWidened} />
      </View>
      <TitledCard icon="plans" title={t`Plan against outcome`} className="pb-3">
        <FigureMeter view={view} figure={avgPlannedRR} full={longest} isRepeat />
        <FigureMeter view={view} figure={avgRealizedR} full={longest} isRepeat />
        <FigureMeter view={view} figure={planCapture} />
      </TitledCard>
      {figures.plannedCount > 0 && (
        <TitledCard icon="target" title={t`Targets hit`} className="pb-3">
          {figures.targetHits.map(
            ({ had }, place) =>
              had > 0 && <FigureMeter key={place} view={view} figure={targetHitRate(place)} />,
          )}
        </TitledCard>
      )}
    </>
  );
}
