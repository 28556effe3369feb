// Pointer events do all that a chart needs, so Gesture Handler stays out of the download.
import type { PointerEvent } from 'react';
import type { ScrubAreaProps } from './scrub-area';

type Pointer = PointerEvent<HTMLDivElement>;

const xOf = ({ clientX, currentTarget }: Pointer) => clientX - currentTarget.getBoundingClientRect().left;
const isHeld = ({ currentTarget, pointerId }: Pointer) => currentTarget.hasPointerCapture(pointerId);

export function ScrubArea({ onScrub, onLift, onCancel, testID, children }: ScrubAreaProps) {
  return (
    <div
      data-testid={testID}
      className="absolute inset-0 touch-pan-y select-none"
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        onScrub(xOf(event));
      }}
      onPointerMove={(event) => isHeld(event) && onScrub(xOf(event))}
      onPointerUp={(event) => isHeld(event) && onLift(xOf(event))}
      onPointerCancel={onCancel}
    >
      {children}
    </div>
  );
}
