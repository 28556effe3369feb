import { View } from 'react-native';
import { Text, cn } from '@/components';

export function Avatar({ handle, large = false }: { handle: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-full bg-accent-soft', large ? 'size-16' : 'size-8')}
    >
      <Text variant={large ? 'figure' : 'strong'} tone="accent" maxFontSizeMultiplier={1}>
        {handle.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}
