import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharing } from './outgoing-file';
import { removeTemporaryFiles, writeTemporaryFile } from './temporary-files';

export const fileSharing: FileSharing = {
  share: async (file) => {
    try {
      await shareAsync(writeTemporaryFile(file), { mimeType: file.mimeType });
    } catch (error) {
      removeTemporaryFiles();
      throw error;
    }
    // Android answers when its chooser closes, which can be before the chosen app has read the file.
    if (Platform.OS !== 'android') removeTemporaryFiles();
    return 'offered';
  },
  cleanUp: removeTemporaryFiles,
};
