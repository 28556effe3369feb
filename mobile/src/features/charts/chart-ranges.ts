export const CHART_RANGES = [30, 90, 365] as const;

/** Every range is cut from this one, so whichever was seen online, all of them are there offline. */
export const LONGEST_RANGE = Math.max(...CHART_RANGES);
