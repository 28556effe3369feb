import { type ColumnMapping, type RowOrder, type WaitingRow, tradeLogSchema } from '@journal/core';
import { z } from 'zod';
import type { Journal } from '@/storage/journal';

/** A value of the journal that is read only when needed, and stays on this device. */
function stored<Value>(name: string, schema: z.ZodType<Value>, initial: Value) {
  return {
    async read(journal: Journal): Promise<Value> {
      const text = await journal.readMeta(name);
      return text === undefined ? initial : schema.catch(initial).parse(JSON.parse(text));
    },
    write: (journal: Journal, value: Value | null) =>
      journal.writeMeta(name, value === null ? null : JSON.stringify(value)),
  };
}

const ids = z.array(z.string());
const waitingRows = z.array(z.custom<WaitingRow>());

const pastImportSchema = z.object({
  id: z.string(),
  /** When it ended. A trade with a later record has been edited since. */
  at: z.string(),
  fileName: z.string(),
  /** Null for a backup. */
  source: z.string().nullable(),
  tradeCount: z.number(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

const traceSchema = z.object({
  added: ids,
  /** For each trade that was there before, the records that it gained. */
  changed: z.record(z.string(), ids),
  removed: z.array(tradeLogSchema),
  waitingAdded: ids,
  waitingRemoved: waitingRows,
  released: ids,
});
/** All that undoing an import needs. */
export type ImportTrace = z.infer<typeof traceSchema>;

export const NO_TRACE: ImportTrace = {
  added: [],
  changed: {},
  removed: [],
  waitingAdded: [],
  waitingRemoved: [],
  released: [],
};

/** Newest first. */
export const pastImports = stored('imports', z.array(pastImportSchema), []);

export const traceOf = (importId: string) => stored(`import:${importId}`, traceSchema, NO_TRACE);

/** Rows that made no trade, and may once another file brings the rest. */
export const waiting = stored('import-waiting', waitingRows, []);

/** It stays true whatever is undone. */
export const order = stored('import-order', z.array(z.custom<RowOrder>()), []);

/** Trades that an import or its undo removed. Unlike those that the user deleted, they come back unasked. */
export const withdrawn = stored('import-withdrawn', ids, []);

/** Tickers whose unexplained moves the user chose to ignore. */
export const released = stored('import-released', ids, []);

/** The columns that the user assigned, by the table's header. */
export const mappings = stored(
  'import-mappings',
  z.record(z.string(), z.custom<ColumnMapping>(Array.isArray)),
  {},
);
