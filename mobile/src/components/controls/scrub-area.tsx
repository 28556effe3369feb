import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface ScrubAreaProps {
  /** The finger is down, `x` points from the left edge. */
  onScrub: (x: number) => void;
  onLift: (x: number) => void;
  /** The page took the touch, to scroll. */
  onCancel: () => void;
  testID: string;
  children?: ReactNode;
}

const HOLD_MS = 180;
const SLOP = 8;

/** Covers a chart, and follows a tap, a hold or a sideways drag. An upward drag still scrolls the page. */
export function ScrubArea({ onScrub, onLift, onCancel, testID, children }: ScrubAreaProps) {
  const follow = ({ x }: { x: number }) => onScrub(x);
  const end = ({ x }: { x: number }, isComplete: boolean) => (isComplete ? onLift(x) : onCancel());
  const drag = () => Gesture.Pan().runOnJS(true).onStart(follow).onUpdate(follow).onEnd(end);
  const gesture = Gesture.Race(
    drag().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]).withTestId(testID),
    drag().activateAfterLongPress(HOLD_MS),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(end),
  );
  return (
    <GestureDetector gesture={gesture}>
      {/* A phone removes a view that only lays out, and the gesture would have nothing to attach to. */}
      <View testID={testID} collapsable={false} className="absolute inset-0">
        {children}
      </View>
    </GestureDetector>
  );
}
