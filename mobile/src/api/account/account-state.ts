import { accountSchema } from '@journal/core';
import { z } from 'zod';
import type { Journal } from '@/storage/journal';
import type { Network } from '../client';
import type { Schedule } from '../sync/loop';

export const deviceAccountSchema = accountSchema.extend({
  serverUrl: z.string(),
  /** New at each sign-in. It ties the stored token to this account, and so to this server. */
  sessionId: z.string(),
  /** Where its journal is on this device. The journal itself says whose it is. */
  journalName: z.string(),
  /** `stopping` is off, but for withdrawals that the server has yet to confirm. */
  sync: z.enum(['on', 'stopping', 'off']),
  /** The server no longer takes the token. */
  expired: z.boolean(),
});
export type DeviceAccount = z.infer<typeof deviceAccountSchema>;

export const accountStateSchema = z.object({ account: deviceAccountSchema.nullable() });
export type AccountState = z.infer<typeof accountStateSchema>;

export const NO_ACCOUNTS: AccountState = { account: null };

/** The same user id on another server is another account. */
export function accountKey({ serverUrl, userId }: Pick<DeviceAccount, 'serverUrl' | 'userId'>): string {
  return `${serverUrl} ${userId}`;
}

export function isSyncOn(account: DeviceAccount | null): account is DeviceAccount & { sync: 'on' } {
  return account?.sync === 'on' && !account.expired;
}

/** All that accounts and sync need of a device, so that a simulation can supply its own. */
export interface Device {
  state: {
    get: () => AccountState;
    set: (state: AccountState) => void;
    subscribe: (listener: () => void) => unknown;
  };
  secret: { read: () => string | null; write: (value: string | null) => Promise<void> };
  journals: {
    names: () => Promise<readonly string[]>;
    /** Returns the name of a new, empty journal. */
    create: () => string;
    named: (name: string) => Journal;
    currentName: () => string;
    switchTo: (name: string) => Promise<void>;
  };
  network: Network;
  isInForeground: () => boolean;
  schedule: Schedule;
  random: () => number;
  newId: () => string;
  report: (error: unknown, tradeId?: string) => void;
}
