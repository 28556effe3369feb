import type { secret as phoneSecret } from './secret';

const KEY = 'session';

/** A browser has no keychain. The page's content policy is what keeps other scripts from this. */
export const secret: typeof phoneSecret = {
  read: () => localStorage.getItem(KEY),
  write: async (value) => (value === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, value)),
};
