import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { JsonFiles } from './json-file-types';

const MIME_TYPE = 'application/json';

function remove(file: File): void {
  if (file.exists) file.delete();
}

// Android's share sheet may offer no way to keep a file, so the user picks a folder instead.
const saveInFolder: JsonFiles['save'] = async (name, text) => {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!folder) return 'cancelled';
  const file = folder.createFile(name, MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    // Half a backup must not pass for a whole one.
    remove(file);
    throw error;
  }
  return 'saved';
};

const saveByShareSheet: JsonFiles['save'] = async (name, text) => {
  const file = new File(Paths.cache, name);
  try {
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
    return 'handedOver';
  } finally {
    remove(file);
  }
};

export const jsonFiles: JsonFiles = {
  save: Platform.OS === 'android' ? saveInFolder : saveByShareSheet,
  async pick() {
    // Any type: mail and cloud apps often label a JSON file as something else.
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return { name: picked.name, bytes: copy.size, text: () => copy.text(), release: () => remove(copy) };
  },
};
