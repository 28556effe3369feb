import { View } from 'react-native';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { TONE_WASH, type Tone } from '../theme/tone';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  /** Goes on the label. */
  testID?: string;
}

/** A small fact beside a title. For one that is tapped, see `FilterChip`. */
export function Chip({ label, tone = 'muted', icon, iconTone = tone, testID }: ChipProps) {
  return (
    <View
      className={cn('max-w-full flex-row items-center gap-0.5 rounded-chip px-1.5 py-0.5', TONE_WASH[tone])}
    >
      {icon && <Icon name={icon} size={13} tone={iconTone} />}
      <Text variant="label" tone={tone} testID={testID} className="shrink normal-case tracking-normal">
        {label}
      </Text>
    </View>
  );
}
