import { View } from 'react-native';
import { OneLineText, type Tone, Touchable, useColors } from '@/components';

const HEIGHT = 88;
const LEAST_HEIGHT = 2;
// Keeps the line of a missing value, so that all bars share one baseline.
const NO_BREAK_SPACE = '\u00a0';

export interface Bar {
  key: number;
  label: string;
  /** Drawn upwards above zero and downwards below it. */
  value: number;
  text: string;
  tone: Tone;
  phrase: string;
  /** Left out where there are no trades to open. */
  onPress?: () => void;
}

/** A bar chart in which every bar carries its value, under a button that says it in full. */
export function Bars({ bars }: { bars: readonly Bar[] }) {
  const colors = useColors();
  const highest = Math.max(0, ...bars.map((bar) => bar.value));
  const lowest = Math.min(0, ...bars.map((bar) => bar.value));
  const scale = highest > lowest ? HEIGHT / (highest - lowest) : 0;
  const zero = Math.max(LEAST_HEIGHT, scale ? highest * scale : HEIGHT);
  return (
    <View className="-mx-2 flex-row">
      {bars.map(({ key, label, value, text, tone, phrase, onPress }) => {
        const height = onPress ? Math.max(LEAST_HEIGHT, Math.abs(value) * scale) : 0;
        const isDown = value < 0;
        const above = isDown ? zero : zero - height;
        return (
          <View key={key} className="min-w-0 flex-1">
            <View aria-hidden className="grow items-center">
              <View style={{ height: above }} />
              <OneLineText variant="label" tone={tone} className="max-w-[94%] pb-1 tracking-normal">
                {onPress ? text : NO_BREAK_SPACE}
              </OneLineText>
              <View
                className={isDown ? 'w-3/5 max-w-10 rounded-b-chip' : 'w-3/5 max-w-10 rounded-t-chip'}
                style={{ height, opacity: 0.85, backgroundColor: colors[tone === 'muted' ? 'track' : tone] }}
              />
              <View className="w-full grow justify-end">
                <View className="absolute inset-x-0 h-px bg-line" style={{ top: isDown ? -height : 0 }} />
                <OneLineText variant="caption" tone="muted" className="mx-0.5 pt-1.5 text-center">
                  {label}
                </OneLineText>
              </View>
            </View>
            <Touchable
              aria-label={phrase}
              disabled={!onPress}
              onPress={onPress}
              className="absolute inset-0 rounded-tile active:bg-fill"
            />
          </View>
        );
      })}
    </View>
  );
}
