export { BACKUP_FORMAT, BACKUP_VERSION, BackupError, MAX_BACKUP_BYTES } from './backup-error';
export type { BackupProblem, TradeInFile } from './backup-error';
export type { BackupSettings } from './file-schema';
export * from './read-backup';
export { backupEntry, writeBackup } from './write-backup';
export type { BackupParts, SyncFields, UnreadableEntry } from './write-backup';
