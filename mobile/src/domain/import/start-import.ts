import { router } from 'expo-router';
import type { IncomingFile } from '@/platform/file-types';
import { files } from '@/platform/files';

let picking: Promise<IncomingFile | null> | null = null;

/** Opens the file picker over the Import screen. A browser opens one only from a tap, so it cannot wait for the screen. */
export function startImport(): void {
  picking = files.pick();
  // The screen reports a failure once it has loaded.
  picking.catch(() => undefined);
  router.push('/import');
}

/** The pick that `startImport` began, once. */
export function takePick(): Promise<IncomingFile | null> | null {
  const taken = picking;
  picking = null;
  return taken;
}
