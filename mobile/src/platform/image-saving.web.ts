import { download } from './download.web';
import type { ImageSaving } from './outgoing-file';

export const imageSaving: ImageSaving = {
  askPermission: async () => 'granted',
  save: async ({ name, mimeType, bytes }) => {
    download(name, new Blob([bytes], { type: mimeType }));
    return 'downloaded';
  },
};
