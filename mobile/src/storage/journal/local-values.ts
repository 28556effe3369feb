import { z } from 'zod';
import type { KeyValueStore } from '@/platform/key-value';
import { LOCAL_PREFIX } from './keys';
import { ValueTable } from './value-table';
import type { WriteGuard } from './write-guard';

const entrySchema = z.object({ value: z.unknown() });
type Entry = z.infer<typeof entrySchema>;

/** What belongs to a journal's owner and stays on this device, such as drafts and filters. */
export class LocalValues extends ValueTable<Entry> {
  constructor(store: KeyValueStore) {
    super(store, LOCAL_PREFIX);
  }

  /** Undefined removes the value. It shows at once; if it cannot be stored, this rejects and takes it back. */
  set(key: string, value: unknown, guard?: WriteGuard): Promise<void> {
    return this.showWhile({ [key]: value }, () =>
      this.update([key], () => (value === undefined ? undefined : { value }), guard),
    );
  }

  protected entryIn(json: unknown): Entry | undefined {
    return entrySchema.safeParse(json).data;
  }
}
