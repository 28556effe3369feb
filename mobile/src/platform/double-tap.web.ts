import type { acceptTap as onPhones } from './double-tap';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './double-tap-limits';

/** A fingertip-sized disc over the place of the last tap, which takes the second half of a double tap. */
const shield = document.createElement('div');
shield.dataset.testid = 'tap-shield';
shield.style.cssText = `position: fixed; left: 0; top: 0; z-index: 2147483647; visibility: hidden; contain: strict;
  pointer-events: auto; touch-action: manipulation; user-select: none;
  width: ${2 * DOUBLE_TAP_REACH}px; height: ${2 * DOUBLE_TAP_REACH}px; margin: -${DOUBLE_TAP_REACH}px; border-radius: 50%`;
// Otherwise the tap would still take the focus from a field, or close a menu as a tap outside it.
for (const type of ['pointerdown', 'mousedown', 'click']) {
  shield.addEventListener(type, (event) => {
    event.preventDefault();
    event.stopPropagation();
  });
}
// It stays in the page, since adding it for each tap would lay the page out again.
document.body.append(shield);

let raisings = 0;

function raiseShield(x: number, y: number): void {
  const raising = ++raisings;
  Object.assign(shield.style, { transform: `translate(${x}px, ${y}px)`, visibility: 'visible' });
  const lower = () => raising === raisings && (shield.style.visibility = 'hidden');
  // Counted from the next frame, because the second half may be waiting behind a long render.
  requestAnimationFrame(() => setTimeout(lower, DOUBLE_TAP_MS));
}

/** In a browser the second half never reaches a control, a field or a link, so every tap that arrives counts. */
export const acceptTap: typeof onPhones = (event, repeats = false) => {
  const { pageX, pageY, type, detail } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
  const isFromKeyboard = type === 'click' && detail === 0;
  if (!repeats && !isFromKeyboard && pageX && pageY) raiseShield(pageX - scrollX, pageY - scrollY);
  return true;
};
