import { download } from './download.web';
import type { FileSharing } from './outgoing-file';

/** False where the browser would not open its sheet. */
async function offer(files: File[]): Promise<boolean> {
  if (!navigator.canShare?.({ files })) return false;
  try {
    await navigator.share({ files });
  } catch (error) {
    const name = error instanceof DOMException ? error.name : null;
    // The tap was too long ago, or sharing is switched off.
    if (name === 'NotAllowedError') return false;
    if (name !== 'AbortError') throw error;
  }
  return true;
}

export const fileSharing: FileSharing = {
  share: async ({ name, mimeType, bytes }) => {
    const file = new File([bytes], name, { type: mimeType });
    if (await offer([file])) return 'offered';
    download(name, file);
    return 'downloaded';
  },
  cleanUp: () => {},
};
