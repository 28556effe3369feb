import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { steps } from './card/drawing';
import { FRAMES, GRID_WIDTH } from './card/shapes';
import { ShareCard, type ShareCardProps } from './card/share-card';

const PAGE_INSETS = 32;
// Leaves the toggles in view under it.
const SHARE_OF_WINDOW = 0.43;
const LEAST_HEIGHT = 280;

/** Shows the very view that is captured, scaled down to fit. */
export function CardPreview(card: ShareCardProps) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.width - PAGE_INSETS);
  const full = { width: steps(GRID_WIDTH), height: steps(FRAMES[card.shape].height) };
  const stageHeight = Math.max(LEAST_HEIGHT, window.height * SHARE_OF_WINDOW);
  const scale = Math.min(room / full.width, stageHeight / full.height);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      className="items-center justify-center"
      style={{ height: stageHeight }}
    >
      <View
        className="overflow-hidden rounded-card"
        style={{ width: full.width * scale, height: full.height * scale }}
      >
        <View className="absolute" style={{ ...full, transformOrigin: 'top left', transform: [{ scale }] }}>
          <ShareCard {...card} />
        </View>
        <View className="absolute inset-0 rounded-card border border-line" />
      </View>
    </View>
  );
}
