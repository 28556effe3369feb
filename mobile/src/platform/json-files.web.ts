import { getDocumentAsync } from 'expo-document-picker';
import { download } from './download.web';
import type { JsonFiles } from './json-file-types';

export const jsonFiles: JsonFiles = {
  async save(name, text) {
    download(name, new Blob([text], { type: 'application/json' }));
    return 'saved';
  },
  async pick() {
    // By default the picker reads the whole file, before its size could be refused.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked?.file) return null;
    const { file, uri } = picked;
    return {
      name: file.name,
      bytes: file.size,
      text: () => file.text(),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
