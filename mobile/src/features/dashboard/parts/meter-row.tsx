import { View } from 'react-native';
import { OneLineText, Text, type Tone, Touchable, useColors } from '@/components';

interface MeterRowProps {
  label: string;
  caption?: string;
  text: string;
  tone?: Tone;
  /** From 0 to 1. */
  share: number;
  barTone: Tone;
  phrase: string;
  onPress: () => void;
  testID?: string;
}

/** A labelled figure over a bar of its size. */
export function MeterRow({
  label,
  caption,
  text,
  tone,
  share,
  barTone,
  phrase,
  onPress,
  testID,
}: MeterRowProps) {
  const backgroundColor = useColors()[barTone];
  return (
    <Touchable aria-label={phrase} onPress={onPress} className="min-h-11 justify-center gap-1.5 py-0.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text className="shrink font-medium">{label}</Text>
        {caption ? (
          <Text variant="caption" tone="muted" tabular className="shrink">
            {caption}
          </Text>
        ) : null}
        <View className="max-w-full grow items-end">
          <OneLineText variant="strong" tone={tone} testID={testID}>
            {text}
          </OneLineText>
        </View>
      </View>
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
