import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon/icon';
import { OneLineText } from '../text/one-line-text';
import { Text } from '../text/text';
import type { Tone } from '../theme/tone';

interface ValueLineProps {
  label: string;
  value: string;
  /** A second, smaller line under the value. */
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Goes on the value. */
  testID?: string;
}

/** Label left, value right, read as one phrase. A value too long to share the line drops below the label. */
export function ValueLine({ label, value, caption, tone, onPress, testID }: ValueLineProps) {
  const line = (
    <View
      accessible={!onPress}
      className="shrink grow flex-row flex-wrap items-start justify-between gap-x-4"
    >
      <Text tone="muted" className="shrink">
        {label}
      </Text>
      <View className="max-w-full grow items-end">
        <OneLineText tone={tone} testID={testID} className="font-medium">
          {value}
        </OneLineText>
        {caption ? (
          <Text variant="caption" tone="muted" tabular className="text-right">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
  if (!onPress) return <View className="flex-row">{line}</View>;
  return (
    <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-1">
      {line}
      <Icon name="chevronRight" size={16} tone="muted" />
    </Touchable>
  );
}
