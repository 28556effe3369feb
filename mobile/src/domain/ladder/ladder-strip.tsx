import { type StripPlan, formatPriceAmong, stripGeometry } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { type DimensionValue, View, useWindowDimensions } from 'react-native';
import { Text, cn, useTextScale } from '@/components';
import { useFormat } from '@/i18n/use-format';

const BAND_HEIGHT = 16;
const CHARACTER_WIDTH = 7.4;
const LABEL_GAP = 8;
/** Until it is measured, it is taken to fill a card. */
const MARGINS_GUESS = 64;
const WIDEST_GUESS = 528;

const INKS = { stop: 'bg-loss', entry: 'bg-foreground', target: 'bg-gain' } as const;
const TONES = { stop: 'loss', entry: 'foreground', target: 'gain' } as const;

const percent = (share: number): DimensionValue => `${share * 100}%`;

/** The ladder on its side: losses to the left and gains to the right, to scale, with the prices beneath. */
export function LadderStrip({ testID = 'ladder-strip', ...plan }: StripPlan & { testID?: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const scale = useTextScale();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(WIDEST_GUESS, window.width - MARGINS_GUESS);

  const prices = [plan.entry, plan.stop, ...plan.targets.map(({ price }) => price)];
  const worded = (price: string) => formatPriceAmong(price, prices, format.locale);
  const labelOf = ({ price, hit }: { price: string; hit?: boolean }) =>
    hit ? `✓${worded(price)}` : worded(price);
  const { levels, bands, labels } = stripGeometry(
    plan,
    width,
    (level) => labelOf(level).length * CHARACTER_WIDTH * scale + LABEL_GAP,
  );
  const [entry, stop] = [worded(plan.entry), worded(plan.stop)];
  const targets = plan.targets
    .map(({ price, hit }) => (hit ? t`${worded(price)}, hit` : worded(price)))
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={
        targets ? t`Stop ${stop}, entry ${entry}, targets ${targets}` : t`Stop ${stop}, entry ${entry}`
      }
      testID={testID}
      onLayout={(event) => setMeasured(Math.round(event.nativeEvent.layout.width))}
      className="gap-0.5"
    >
      <View className="mx-px" style={{ height: BAND_HEIGHT + 2 }}>
        {bands.map(({ from, to, held, kind }, place) => (
          <View
            key={`band-${place}`}
            className={cn('absolute bottom-0.5', kind === 'risk' ? 'bg-loss' : 'bg-gain')}
            style={{
              left: percent(from),
              width: percent(to - from),
              height: Math.max(2, BAND_HEIGHT * held - 2),
              opacity: kind === 'booked' ? 0.45 : 0.24,
            }}
          />
        ))}
        {levels.map(({ key, kind, at }) => (
          <View
            key={key}
            className={cn('absolute inset-y-0 -ml-px w-0.5 rounded-full', INKS[kind])}
            style={{ left: percent(at) }}
          />
        ))}
      </View>
      <View style={{ height: 16 * scale }}>
        {labels.map((label) => (
          <Text
            key={label.key}
            tabular
            numberOfLines={1}
            variant="label"
            tone={TONES[label.kind]}
            className="absolute normal-case tracking-normal"
            style={{
              left: label.left,
              width: label.width,
              textAlign: label.at === 0 ? 'left' : label.at === 1 ? 'right' : 'center',
            }}
          >
            {labelOf(label)}
          </Text>
        ))}
      </View>
    </View>
  );
}
