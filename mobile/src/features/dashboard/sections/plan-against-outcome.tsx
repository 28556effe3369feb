import { useLingui } from '@lingui/react/macro';
import { Card, Text, toneOf } from '@/components';
import { type Figure, readFigure } from '../figures/figure';
import { avgPlannedRR, avgRealizedR } from '../figures/headline-figures';
import { lossesPastRisk, planCapture, stopsWidened, targetHitRate } from '../figures/plan-figures';
import { FigureTiles, Section } from '../parts/figure-parts';
import { MeterRow } from '../parts/meter-row';
import type { DashboardView } from '../view';

const LAPSES = [lossesPastRisk, stopsWidened];

interface FigureMeterProps {
  view: DashboardView;
  figure: Figure;
  /** The value that fills the bar. */
  full?: number;
  /** For a figure whose test id is already on the scorecard. */
  isRepeat?: boolean;
}

function FigureMeter({ view, figure, full = 1, isRepeat = false }: FigureMeterProps) {
  const { label, caption, text, sign, phrase, testID, onPress } = readFigure(view, figure);
  return (
    <MeterRow
      {...{ label, caption, text, phrase, onPress }}
      testID={isRepeat ? undefined : testID}
      tone={toneOf(sign)}
      barTone={sign === null ? 'accent' : toneOf(sign)}
      share={Math.abs(Number(figure.value(view))) / full}
    />
  );
}

export function PlanSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { figures } = view;
  const longest = Math.max(figures.avgPlannedRR ?? 1, Math.abs(figures.avgRealizedR ?? 0));
  return (
    <Section title={t`Plan against outcome`}>
      <Card className="gap-1.5 py-3">
        <FigureMeter view={view} figure={avgPlannedRR} full={longest} isRepeat />
        <FigureMeter view={view} figure={avgRealizedR} full={longest} isRepeat />
        <FigureMeter view={view} figure={planCapture} />
      </Card>
      {figures.tradeCount > 0 && (
        <Card className="gap-1.5 pb-3">
          <Text variant="title" role="heading" aria-level={3}>
            {t`Targets hit`}
          </Text>
          {figures.targetHits.map(
            ({ had }, place) =>
              had > 0 && <FigureMeter key={place} view={view} figure={targetHitRate(place)} />,
          )}
        </Card>
      )}
      <FigureTiles view={view} figures={LAPSES} />
    </Section>
  );
}
