import { View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { OneLineText } from '../text/one-line-text';
import { cn } from '../theme/cn';
import type { Tone } from '../theme/tone';
import { Glide } from '../theme/motion';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The spoken name, where the label is an abbreviation. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** The icon's colour while chosen. */
  tone?: Tone;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Small draws a slimmer track inside the same 44-point target. */
  size?: 'regular' | 'small';
  /** Segments share the width equally, so in a row give it one: `w-44` or `flex-1`. */
  className?: string;
  testID?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
  className,
  testID,
}: SegmentedControlProps<Value>) {
  const share = 100 / options.length;
  const chosenAt = options.findIndex((option) => option.value === value);
  const small = size === 'small';
  return (
    <View role="radiogroup" aria-label={label} testID={testID} className={cn('flex-row', className)}>
      <View className={cn('absolute inset-x-0 rounded-full bg-fill', small ? 'inset-y-1' : 'inset-y-0')}>
        {chosenAt >= 0 && (
          <Glide style={{ height: '100%', width: `${share}%`, left: `${chosenAt * share}%`, padding: 3 }}>
            <View className="flex-1 rounded-full bg-thumb shadow-sm" />
          </Glide>
        )}
      </View>
      {options.map((option, index) => {
        const chosen = index === chosenAt;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.accessibilityLabel ?? option.label}
            testID={option.testID}
            onPress={() => {
              if (chosen) return;
              haptics.select();
              onChange(option.value);
            }}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-full px-1.5 py-2"
          >
            {option.icon && <Icon name={option.icon} size={16} tone={chosen ? option.tone : 'muted'} />}
            <OneLineText
              variant={small ? 'caption' : 'body'}
              tone={chosen ? 'foreground' : 'muted'}
              className="font-semibold"
            >
              {option.label}
            </OneLineText>
          </Touchable>
        );
      })}
    </View>
  );
}
