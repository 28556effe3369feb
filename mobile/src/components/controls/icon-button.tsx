import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { cn } from '../theme/cn';
import type { Tone } from '../theme/tone';
import { Touchable, useSingleFlight, type TouchableProps } from './touchable';

const SURFACES = {
  raised: 'border border-line bg-raised',
  filled: 'bg-fill',
  primary: 'bg-brand',
  plain: '',
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  /** Raised suits a header; filled and plain suit a card. */
  variant?: keyof typeof SURFACES;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  className,
  ...props
}: IconButtonProps) {
  const { run } = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={run}
      className={cn('size-11 items-center justify-center rounded-full', SURFACES[variant], className)}
      {...props}
    >
      <Icon name={icon} tone={tone ?? (variant === 'primary' ? 'onBrand' : 'foreground')} />
    </Touchable>
  );
}
