import { download } from './download';
import type { FileSharing } from './outgoing-file';

export const fileSharing: FileSharing = {
  share: async (file) => {
    const files = [new File([file.bytes], file.name, { type: file.mimeType })];
    if (!navigator.canShare?.({ files })) return download(file);
    try {
      await navigator.share({ files });
    } catch (error) {
      const name = error instanceof DOMException ? error.name : null;
      // The tap was too long ago, or the browser does not share this type after all.
      if (name === 'NotAllowedError') return download(file);
      if (name !== 'AbortError') throw error;
    }
    return 'offered';
  },
  cleanUp: () => {},
};
