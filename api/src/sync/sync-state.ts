import { PROTOCOL_VERSION, type SyncReply } from '@journal/core';
import type { Database } from '../db/database';
import { signedOut } from '../http/errors';
import { sealCheckpoint } from './checkpoint';

/** Where an account's history stands. */
export interface SyncState {
  id: string;
  created_at: number;
  epoch: string;
  rev: number;
  stored_bytes: number;
  checkpoint_id: string;
  restored_at: number;
  id_secret: string;
}

export function readSyncState(db: Database, userId: string): Promise<SyncState> {
  return db
    .selectFrom(['users', 'installation'])
    .select(['id', 'created_at', 'epoch', 'rev', 'stored_bytes', 'checkpoint_id', 'restored_at', 'id_secret'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
}

export function replyHead(state: SyncState): Omit<SyncReply, 'values'> {
  const { id: userId, created_at: createdAt, epoch, rev, restored_at: restoredAt, checkpoint_id: id } = state;
  const checkpoint = sealCheckpoint(state.id_secret, { userId, createdAt, epoch, restoredAt, id });
  return { protocol: PROTOCOL_VERSION, epoch, checkpoint, rev };
}
