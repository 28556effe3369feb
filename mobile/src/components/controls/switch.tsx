import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { Glide } from '../theme/motion';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

/** A bare switch, named by `label` for a screen reader. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
  className,
  children,
  ...props
}: SwitchProps & { children?: ReactNode; accessibilityHint?: string }) {
  return (
    <SwitchPrimitive.Root
      asChild
      aria-label={label}
      checked={value}
      disabled={disabled}
      onCheckedChange={(next) => {
        haptics.select();
        onChange(next);
      }}
    >
      <Touchable
        role="switch"
        className={cn('min-h-11 flex-row items-center gap-3', disabled && 'opacity-100', className)}
        {...props}
      >
        {children}
        <View
          className={cn(
            'h-7.5 w-12.5 rounded-full p-0.5',
            value ? 'bg-brand' : 'bg-track',
            disabled && 'opacity-40',
          )}
        >
          <Glide style={{ left: value ? 20 : 0, width: 26 }}>
            <View className="size-6.5 rounded-full bg-on-brand shadow-sm" />
          </Glide>
        </View>
      </Touchable>
    </SwitchPrimitive.Root>
  );
}

/** A label and its switch as one target. In a `Group`, pass `className="px-4"`. */
export function SwitchRow({ description, className, ...props }: SwitchProps & { description?: string }) {
  return (
    <Switch accessibilityHint={description} className={cn('min-h-13 py-2', className)} {...props}>
      <View className="flex-1 gap-0.5">
        <Text tone={props.disabled ? 'muted' : 'foreground'}>{props.label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Switch>
  );
}
