export interface IncomingFile {
  name: string;
  /** In bytes. Known before anything is read, so that a file past a limit is refused at once. */
  size: number;
  /** The whole file. */
  bytes: () => Promise<Uint8Array>;
  /** The file a piece at a time, for one too large to hold. A piece may end inside a character. */
  chunks: () => AsyncIterable<Uint8Array>;
  /** Removes any copy that picking made. */
  release: () => void;
}

export const CHUNK_BYTES = 256 * 1024;

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
} as const;

export interface TextFile {
  /** With its extension. */
  name: string;
  type: keyof typeof FILE_TYPES;
  /** Each piece leaves the heap before the next is asked for. None may end inside a character. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

/** `handedOver` where the system does not say what the user then did with the file. */
export type SaveOutcome = 'saved' | 'handedOver' | 'cancelled';

export interface Files {
  /** Writes UTF-8. If `chunks` throws, nothing is saved. */
  save: (file: TextFile) => Promise<SaveOutcome>;
  /** Null if the user cancels. Nothing is read yet. */
  pick: () => Promise<IncomingFile | null>;
}
