import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../theme/cn';

/** The bar never scrolls away, so as on iOS its title grows less than other text. */
export const HEADER_TITLE = {
  variant: 'title',
  maxFontSizeMultiplier: 1.25,
  className: 'max-w-full text-center web:text-[length:min(1.0625rem,21px)] web:leading-[1.3]',
} as const;

interface HeaderBarProps {
  leading?: ReactNode;
  /** `leading` is one round button, so a long title may have the room of a second. */
  hasOneLeading?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** The strip under the status bar: round buttons at each end and a title between them, centred while it fits. */
export function HeaderBar({ leading, hasOneLeading = false, actions, children }: HeaderBarProps) {
  const { top } = useSafeAreaInsets();
  const end = 'grow basis-0 flex-row items-center gap-2';
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2" style={{ paddingTop: top + 8 }}>
      <View className={cn(end, 'min-h-11', hasOneLeading ? 'min-w-11' : 'min-w-24')}>{leading}</View>
      <View className="min-w-0 shrink items-center">{children}</View>
      <View className={cn(end, 'justify-end', Boolean(actions) && 'min-w-24')}>{actions}</View>
    </View>
  );
}
