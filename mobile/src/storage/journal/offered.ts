import { z } from 'zod';
import { parseStored } from '../parse-stored';

/**
 * The meta value that lists the trades which went into a push before their own values say `sent`. One small
 * write for a page of them spares a first sync from writing every trade twice.
 */
export const OFFERED_META = 'sync-offered';

export const offeredIn = (text: string | undefined): string[] =>
  text === undefined ? [] : z.array(z.string()).catch([]).parse(parseStored(text));
