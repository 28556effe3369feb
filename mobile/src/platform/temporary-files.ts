import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './new-id';
import type { OutgoingFile } from './outgoing-file';

const outbox = () => new Directory(Paths.cache, 'outgoing');

export function removeTemporaryFiles(): void {
  try {
    if (outbox().exists) outbox().delete();
  } catch {
    // The next export tries again, and the system clears caches too.
  }
}

/** Returns the file's address. Each is new, so an app that was given an earlier one cannot read this one. */
export function writeTemporaryFile({ name, bytes }: OutgoingFile): string {
  removeTemporaryFiles();
  const folder = new Directory(outbox(), newId());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  return file.uri;
}
