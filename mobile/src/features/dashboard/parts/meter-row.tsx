import { View } from 'react-native';
import { OneLineText, Text, type Tone, Touchable, useColors, useTextWidth } from '@/components';

interface NamedValueProps {
  label: string;
  caption?: string;
  text: string;
  tone?: Tone;
  testID?: string;
}

/** The caption wraps first, and the value drops to a line of its own only under large text. */
export function NamedValue({ label, caption, text, tone, testID }: NamedValueProps) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <View
        className="shrink grow flex-row flex-wrap items-baseline gap-x-2"
        style={{ flexBasis: useTextWidth()(110) }}
      >
        <Text className="shrink font-medium">{label}</Text>
        {caption ? (
          <Text variant="caption" tone="muted" tabular className="shrink">
            {caption}
          </Text>
        ) : null}
      </View>
      <OneLineText variant="strong" tone={tone} testID={testID} className="ml-auto">
        {text}
      </OneLineText>
    </View>
  );
}

interface MeterRowProps extends NamedValueProps {
  /** From 0 to 1. */
  share: number;
  barTone: Tone;
  onPress: () => void;
}

/** A labelled figure over a bar of its size. */
export function MeterRow({ label, caption, text, tone, share, barTone, onPress, testID }: MeterRowProps) {
  const backgroundColor = useColors()[barTone];
  return (
    <Touchable onPress={onPress} className="min-h-11 justify-center gap-1.5 py-0.5">
      <NamedValue {...{ label, caption, text, tone, testID }} />
      <View className="h-1.5 rounded-full bg-fill">
        {share > 0 && (
          <View
            className="h-full min-w-1.5 rounded-full"
            style={{ width: `${Math.min(1, share) * 100}%`, backgroundColor }}
          />
        )}
      </View>
    </Touchable>
  );
}
