import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { OneLineText } from '../text/one-line-text';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import type { Tone } from '../theme/tone';

interface TileProps {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  /** A card on the page, or a wash inside a card or sheet. */
  surface?: 'card' | 'fill';
  onPress?: () => void;
  className?: string;
  /** Goes on the value. */
  testID?: string;
  children?: ReactNode;
}

/** One labelled figure, which a screen reader hears as one phrase. */
export function Tile({
  label,
  value,
  caption,
  tone,
  surface = 'card',
  onPress,
  className,
  testID,
  children,
}: TileProps) {
  const phrase = [label, value, caption].filter(Boolean).join(', ');
  const box = cn(
    'min-w-0 flex-1 gap-0.5',
    surface === 'card' ? 'rounded-card bg-card p-3.5' : 'rounded-tile bg-fill p-3',
    className,
  );
  const content = (
    <>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <OneLineText variant="figure" tone={tone} testID={testID}>
        {value}
      </OneLineText>
      {caption ? (
        <Text variant="caption" tone="muted" tabular>
          {caption}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={phrase} onPress={onPress} className={box}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={Platform.OS === 'web' ? 'group' : undefined} aria-label={phrase} className={box}>
      {content}
    </View>
  );
}

/** Tiles side by side at equal width. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-2">{children}</View>;
}
