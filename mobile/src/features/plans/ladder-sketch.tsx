import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Text, cn, type Tone } from '@/components';

interface RungProps {
  label: string;
  level: string;
  tone: Tone;
  /** The colour of the rung, and the height and wash of the band beneath it. */
  line: string;
  band?: string;
}

function Rung({ label, level, tone, line, band }: RungProps) {
  return (
    <View className="flex-row gap-2.5">
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="-mt-2 w-15 text-right text-[13px] leading-4.5"
      >
        {label}
      </Text>
      <View className="w-28">
        <View className={cn('-mx-1 h-0.75 rounded-full', line)} />
        <View className={band} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        tabular
        maxFontSizeMultiplier={1}
        className="-mt-2 w-15 text-[13px] font-semibold leading-4.5"
      >
        {level}
      </Text>
    </View>
  );
}

/** A picture of what a plan is. */
export function LadderSketch() {
  const { t } = useLingui();
  return (
    <View aria-hidden className="-mb-1">
      <Rung label={t`Target 2`} level="+3R" tone="gain" line="bg-gain" band="h-7 bg-gain-soft" />
      <Rung label={t`Target 1`} level="+2R" tone="gain" line="bg-gain" band="h-14 bg-gain-soft" />
      <Rung label={t`Entry`} level="0R" tone="accent" line="bg-accent" band="h-7 bg-loss-soft" />
      <Rung label={t`Stop`} level="−1R" tone="loss" line="bg-loss" />
    </View>
  );
}
