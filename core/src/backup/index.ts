export * from './backup-error';
export * from './backup-stream';
export type { BackupSettings } from './file-fields';
export * from './merge-imported';
export { type Backup, type BackupContents, type BackupOptions, readBackup } from './read-backup';
export type { ImportedLog } from './read-entry';
export { BackupWriter, backupEntry, writeBackup } from './write-backup';
export type { BackupHead, SyncFields, UnreadableEntry } from './write-backup';
