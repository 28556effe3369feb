export interface PickedFile {
  name: string;
  bytes: number;
  text: () => Promise<string>;
  /** Removes any copy that picking made. */
  release: () => void;
}

/** `handedOver` where the system does not say what the user then did with the file. */
export type SaveOutcome = 'saved' | 'handedOver' | 'cancelled';

export interface JsonFiles {
  save: (name: string, text: string) => Promise<SaveOutcome>;
  /** Null if the user cancels. Nothing is read yet. */
  pick: () => Promise<PickedFile | null>;
}
