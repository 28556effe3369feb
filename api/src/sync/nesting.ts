import { API_LIMITS } from '@journal/core';

/** What is stored unread is still written out by recursion, which deep nesting would overflow, here or on a phone. */
export function isTooDeep(json: unknown, levelsLeft: number = API_LIMITS.nesting): boolean {
  if (typeof json !== 'object' || json === null) return false;
  return levelsLeft === 0 || Object.values(json).some((inner) => isTooDeep(inner, levelsLeft - 1));
}
