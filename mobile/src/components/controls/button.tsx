import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import type { Tone } from '../theme/tone';
import { useColors } from '../theme/use-colors';
import { Touchable, useSingleFlight } from './touchable';

const VARIANTS = {
  primary: { surface: 'bg-brand', tone: 'onBrand' },
  secondary: { surface: 'bg-fill', tone: 'foreground' },
  tinted: { surface: 'bg-accent-soft', tone: 'accent' },
  plain: { surface: '', tone: 'accent' },
  danger: { surface: 'bg-danger', tone: 'onBrand' },
  dangerTinted: { surface: 'bg-loss-soft', tone: 'loss' },
} as const satisfies Record<string, { surface: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  /** If this returns a promise, the button is busy and ignores taps until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** Regular is 52 tall and small 44. */
  size?: 'regular' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes each of several quick taps. */
  repeats?: boolean;
  /** Replaces the label for a screen reader, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  accessibilityLabel,
  className,
  ...props
}: ButtonProps) {
  const { run, pending, isSlow } = useSingleFlight(busy ? undefined : onPress);
  const { surface, tone } = VARIANTS[variant];
  const spinnerColor = useColors()[tone];
  const waiting = busy || isSlow;
  const small = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy || pending}
      onPress={run}
      className={cn(
        'justify-center rounded-full py-2',
        small ? 'min-h-11 px-4' : 'min-h-13 px-5',
        surface,
        className,
      )}
      {...props}
    >
      <View className={cn('flex-row items-center justify-center gap-1.5', waiting && 'opacity-0')}>
        {icon && <Icon name={icon} size={small ? 17 : 20} tone={tone} />}
        <Text variant={small ? 'strong' : 'title'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
      {waiting && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={spinnerColor} />
        </View>
      )}
    </Touchable>
  );
}
