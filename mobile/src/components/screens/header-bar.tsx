import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface HeaderBarProps {
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The strip under the status bar: round buttons at each end and a title between them. */
export function HeaderBar({ leading, actions, children }: HeaderBarProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2" style={{ paddingTop: top + 8 }}>
      <View className="min-h-11 min-w-24 grow basis-0 flex-row items-center gap-2">{leading}</View>
      <View className="min-w-0 shrink items-center">{children}</View>
      <View className="min-w-24 grow basis-0 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}
