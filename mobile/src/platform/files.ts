import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CHUNK_BYTES, FILE_TYPES, type Files, type SaveOutcome, type TextFile } from './file-types';

function remove(file: File): void {
  if (file.exists) file.delete();
}

// Android's share sheet may offer no way to keep a file, and since Android 11 its folder picker refuses Downloads.
// Its "Save as" dialog has neither fault.
async function saveAs(uri: string, { name, type }: TextFile): Promise<SaveOutcome> {
  try {
    const [saved] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: FILE_TYPES[type].mimeType,
    });
    if (saved.error) throw new Error(saved.error);
    return 'saved';
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

async function* chunksOf(file: File): AsyncIterable<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let chunk; (chunk = handle.readBytes(CHUNK_BYTES)).length > 0;) yield chunk;
  } finally {
    handle.close();
  }
}

export const files: Files = {
  async save(content) {
    const file = new File(Paths.cache, content.name);
    try {
      file.create({ overwrite: true });
      for await (const chunk of content.chunks) file.write(chunk, { append: true });
      if (Platform.OS === 'android') return await saveAs(file.uri, content);
      await shareAsync(file.uri, FILE_TYPES[content.type]);
      return 'handedOver';
    } finally {
      remove(file);
    }
  },
  async pick() {
    // Any type: mail and cloud apps often label a JSON or CSV file as something else.
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return {
      name: picked.name,
      size: copy.size,
      bytes: () => copy.bytes(),
      chunks: () => chunksOf(copy),
      release: () => remove(copy),
    };
  },
};
