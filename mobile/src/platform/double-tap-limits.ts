/** Phones count two taps within 300 ms as a double tap; the rest allows for a slower thumb. */
export const DOUBLE_TAP_MS = 450;

/** How far, in points, the second half may land from the first: half a touch target. */
export const DOUBLE_TAP_REACH = 22;
