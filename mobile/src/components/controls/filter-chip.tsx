import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts and is never on, such as a preset. */
  selected?: boolean;
  icon?: IconName;
  /** After the label: `close` on a chip that removes itself. */
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A 34-point capsule inside a 44-point target. */
export function FilterChip({
  label,
  selected,
  icon,
  trailingIcon,
  accessibilityLabel,
  ...props
}: FilterChipProps) {
  const tone = selected ? 'accent' : 'foreground';
  // Browsers know a toggle button by aria-pressed, which phones lack.
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1"
      {...state}
      {...props}
    >
      <View
        className={cn(
          'min-h-8.5 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
          selected ? 'border-accent bg-accent-soft' : 'border-transparent bg-fill',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="caption" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap, or with `scroll` run on one line out to the screen's edges. */
export function ChipRow({ scroll = false, children }: { scroll?: boolean; children: ReactNode }) {
  if (!scroll) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
