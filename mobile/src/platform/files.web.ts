import { getDocumentAsync } from 'expo-document-picker';
import { download } from './download.web';
import { CHUNK_BYTES, FILE_TYPES, type Files } from './file-types';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

async function* chunksOf(file: Blob): AsyncIterable<Uint8Array> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES)
    yield bytesOf(file.slice(start, start + CHUNK_BYTES));
}

export const files: Files = {
  async save({ name, type, chunks }) {
    // The browser keeps a blob's bytes outside the page's heap, and on disk when they are many.
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    download(name, new Blob(parts, { type: FILE_TYPES[type].mimeType }));
    return 'saved';
  },
  async pick() {
    // By default the picker reads the whole file, before its size could be refused.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked?.file) return null;
    const { file, uri } = picked;
    return {
      name: file.name,
      size: file.size,
      bytes: () => bytesOf(file),
      chunks: () => chunksOf(file),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
