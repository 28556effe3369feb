import type { OutgoingFile } from './outgoing-file';

// Safari reads the address only after the user has answered its prompt.
const KEEP_MS = 60_000;

/** For browsers only. */
export function download({ name, mimeType, bytes }: OutgoingFile): 'downloaded' {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'downloaded';
}
