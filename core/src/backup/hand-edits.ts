import { harmlessTicker } from '../plan';
import type { Trade, TradeLog } from '../trade';
import { entryFieldsOf } from './entry-fields';
import { isObject } from './field-readers';

/** Nobody types these, or they follow from the rest. */
const NOT_TYPED = new Set([
  'isPublic',
  'updatedAt',
  'activatedAt',
  'closedAt',
  'tradeId',
  'order',
  'records',
]);

/** A program that passes a file through may respell its values, such as "50" as 50. */
function isSameValue(listed: unknown, derived: unknown): boolean {
  if (listed === derived) return true;
  const [a, b] = [listed, derived].map((value) =>
    String(value ?? '')
      .trim()
      .toLowerCase(),
  ) as [string, string];
  if (
    a === b ||
    (typeof listed === 'number' && listed === Number(b)) ||
    (a.includes('.') && a.replace(/\.?0+$/, '') === b)
  )
    return true;
  return /^\d{4}-\d\d-\d\dt/.test(b) && Date.parse(String(listed)) === Date.parse(String(derived));
}

/** The path to the first field, if any, in which `listed` says something that `derived` does not. */
function disagreement(listed: unknown, derived: unknown): string | undefined {
  if (listed === derived || listed === undefined || listed === null) return undefined;
  if (Array.isArray(listed) && listed.length !== (Array.isArray(derived) ? derived.length : 0)) return '';
  if (!isObject(listed)) return isSameValue(listed, derived) ? undefined : '';
  if (!isObject(derived)) return Array.isArray(listed) ? undefined : '';
  for (const key in derived) {
    const found =
      listed[key] === derived[key] || NOT_TYPED.has(key)
        ? undefined
        : disagreement(listed[key], derived[key]);
    if (found !== undefined) return (Array.isArray(derived) ? `[${key}]` : `.${key}`) + found;
  }
  return undefined;
}

/** Another version may have let another plan version's stop or targets count, and nobody typed those into the file. */
function withoutRecordedLevels(
  entry: Record<string, unknown>,
  { records }: TradeLog,
): Record<string, unknown> {
  const text = JSON.stringify(records);
  const isRecorded = (target: unknown): boolean =>
    isObject(target) &&
    text.includes(
      JSON.stringify({ id: target.id, price: target.price, weightPct: target.weightPct }).slice(0, -1),
    );
  const hasStop = ['stop', 'initialStop'].some((field) =>
    text.includes(`"${field}":${JSON.stringify(entry.stop)}`),
  );
  const hasTargets = Array.isArray(entry.targets) && entry.targets.every(isRecorded);
  return { ...entry, ...(hasStop && { stop: null }), ...(hasTargets && { targets: null }) };
}

/** A field that was edited beside a trade's records. The records are what is imported, so the edit would be lost. */
export function handEditIn(
  entry: Record<string, unknown>,
  log: TradeLog,
  trade: Trade,
  isOlderFile: boolean,
): string | undefined {
  // A stored ticker may hold characters that are no longer shown.
  const isSameTicker = typeof entry.ticker === 'string' && harmlessTicker(entry.ticker) === trade.ticker;
  const fields = { ...entryFieldsOf(log, trade), ...(isSameTicker && { ticker: entry.ticker }) };
  const found = disagreement(entry, fields);
  return (found && isOlderFile ? disagreement(withoutRecordedLevels(entry, log), fields) : found)?.slice(1);
}
