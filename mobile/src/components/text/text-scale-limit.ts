/** Text grows with the user's setting up to this many times its size. */
export const LARGEST_TEXT_SCALE = 2;
