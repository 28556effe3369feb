import type { Owner } from '@/api/account/journal-ownership';

/** Null where a journal knows only that it has an owner. */
export function ownerName({ email, handle }: Omit<Owner, 'userId'>): string | null {
  return email ?? (handle ? `@${handle}` : null);
}
