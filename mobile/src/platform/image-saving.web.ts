import { download } from './download';
import type { ImageSaving } from './outgoing-file';

export const imageSaving: ImageSaving = {
  askPermission: async () => 'granted',
  save: async (image) => download(image),
};
