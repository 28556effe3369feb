import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { ImageSaving } from './outgoing-file';
import { removeTemporaryFiles, writeTemporaryFile } from './temporary-files';

const WRITE_ONLY = true;

export const imageSaving: ImageSaving = {
  askPermission: async () => {
    const { granted, canAskAgain } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (granted) return 'granted';
    return canAskAgain ? 'refused' : 'blocked';
  },
  save: async (image) => {
    try {
      await Asset.create(writeTemporaryFile(image));
      return 'saved';
    } finally {
      removeTemporaryFiles();
    }
  },
};
