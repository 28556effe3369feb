import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OneLineText, IconButton } from '@/components';

interface Turn {
  label: string;
  /** Left out at the end of the range. */
  onPress?: () => void;
}

interface PagerProps {
  title: string;
  back: Turn;
  forward: Turn;
  /** Under the title. */
  children: ReactNode;
}

/** A card's heading, with buttons that turn to earlier and later dates. */
export function Pager({ title, back, forward, children }: PagerProps) {
  const button = (icon: 'chevronLeft' | 'chevronRight', { label, onPress }: Turn) => (
    <IconButton
      repeats
      icon={icon}
      variant="filled"
      label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
  return (
    <View className="flex-row items-center gap-2">
      <View className="min-w-0 flex-1">
        <OneLineText variant="title" role="heading" aria-level={2}>
          {title}
        </OneLineText>
        {children}
      </View>
      {(back.onPress || forward.onPress) && (
        <>
          {button('chevronLeft', back)}
          {button('chevronRight', forward)}
        </>
      )}
    </View>
  );
}
