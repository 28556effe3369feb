import { type Plot, type Series, totalsOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { OneLineText, ScrubArea, cn } from '@/components';
import { levelAt, tradesBetween } from '../figures/headline-figures';
import { type DashboardView, amountTone, amountText, totalIn } from '../view';
import { tradeCountText } from '../words';

const LINGER_MS = 2500;

interface ReadoutProps {
  view: DashboardView;
  plot: Plot;
  series: Series;
  width: number;
}

/** Sits beside the marker, on the side that has more room, so that neither it nor the finger hides the other. */
function Marker({ view, plot, series, width, place }: ReadoutProps & { place: number }) {
  const { t } = useLingui();
  const time = series.xs[place]!;
  const x = plot.xOf(time);
  const level = levelAt(view, place);
  const step = tradesBetween(view, place - 1, place);
  const closed = step.length === 1 ? step[0]!.ticker : tradeCountText(step.length);
  const isLeft = x < width / 2;
  return (
    <View className="pointer-events-none absolute inset-0">
      <View className="absolute inset-y-0 w-px bg-track" style={{ left: x - 0.5 }} />
      <View
        className="absolute size-3 rounded-full border-2 border-card bg-foreground"
        style={{ left: x - 6, top: plot.yOf(series.ys[place]!) - 6 }}
      />
      <View
        className={cn('absolute top-0', isLeft ? 'items-start' : 'items-end')}
        style={isLeft ? { left: x + 10, right: 0 } : { left: 0, right: width - x + 10 }}
      >
        <View
          testID="curve-readout"
          className="max-w-full rounded-tile border border-line bg-raised px-2.5 py-1.5 shadow-sm"
        >
          <OneLineText variant="caption" tone="muted">
            {view.format.date(time)}
          </OneLineText>
          <OneLineText variant="title" tone={amountTone(level)}>
            {amountText(view, level)}
          </OneLineText>
          <OneLineText variant="caption" tone="muted">
            {place === 0 ? t`Start` : `${closed} ${amountText(view, totalIn(view, totalsOf(step)))}`}
          </OneLineText>
        </View>
      </View>
    </View>
  );
}

/** Reads the curve under the finger, and for a moment after it lifts. */
export function CurveReadout(props: ReadoutProps) {
  const [touch, setTouch] = useState<{ x: number; isLifted: boolean } | null>(null);
  useEffect(() => {
    const timer = touch?.isLifted ? setTimeout(() => setTouch(null), LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [touch]);

  return (
    <ScrubArea
      testID="curve-touch"
      onScrub={(x) => setTouch({ x, isLifted: false })}
      onLift={(x) => setTouch({ x, isLifted: true })}
      onCancel={() => setTouch(null)}
    >
      {touch && <Marker {...props} place={props.plot.placeAt(touch.x)} />}
    </ScrubArea>
  );
}
