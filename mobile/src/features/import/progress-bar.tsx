import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { Text } from '@/components';

export function ProgressBar({ label, percent: source }: { label: string; percent: StoreApi<number> }) {
  const percent = useStore(source);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="gap-2 px-1 py-2"
    >
      <Text tone="muted">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-fill">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
