import type { Effect, FillMovement } from './movement';

/**
 * Keys and ids are stored in trades and compared between devices, so nothing here may ever change:
 * a row whose key changed would be imported a second time.
 */

const EFFECT_LETTERS: Record<Effect, string> = {
  unmarked: 'u',
  opens: 'o',
  closes: 'c',
  flips: 'f',
  either: 'e',
  adds: 'a',
};
const EFFECTS = new Map(Object.entries(EFFECT_LETTERS).map(([effect, letter]) => [letter, effect as Effect]));
const KEY = /^[0-9a-z]+\.[0-9a-z]+\.\d+$/;
const ID_PREFIX = 'import.';

/** Two multiplicative 32-bit hashes, as up to 14 characters. It must be quick without a JIT, not secret. */
export function fingerprint(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x85ebca6b);
    high ^= high >>> 13;
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}

/** Names rows by what they say. Identical rows are counted, so that two of them stay two fills. */
export function keyMaker(): (lane: string, content: string) => string {
  const seen = new Map<string, number>();
  return (lane, content) => {
    const stem = `${lane}.${fingerprint(content)}`;
    const count = seen.get(stem) ?? 0;
    seen.set(stem, count + 1);
    return `${stem}.${count}`;
  };
}

/** Seven digits, since a spreadsheet cuts long decimals when it saves a file again. */
export const roughly = (amount: string): string => Number(amount).toPrecision(7);

export const laneOfKey = (key: string): string => key.slice(0, key.indexOf('.'));

/** A trade is named after its first fill, so that two devices give it one id. */
export const tradeIdOf = (firstKey: string): string => ID_PREFIX + firstKey;

export const laneOfTradeId = (id: string): string | undefined =>
  id.startsWith(ID_PREFIX) ? laneOfKey(id.slice(ID_PREFIX.length)) : undefined;

/** What a stored fill keeps of its row: enough to group it again when more rows arrive. */
export function refOf({ key, effect, storedRef, isPart }: FillMovement): string | undefined {
  if (key === null) return undefined;
  return `${key}.${EFFECT_LETTERS[storedRef ? readRef(storedRef).effect : effect]}${isPart ? 'x' : ''}`;
}

export function readRef(ref: string | null): Pick<FillMovement, 'key' | 'effect' | 'isPart'> {
  const [, key = '', letter = '', part] = /^(.+)\.([a-z])(x)?$/.exec(ref ?? '') ?? [];
  const effect = EFFECTS.get(letter);
  return effect && KEY.test(key) ? { key, effect, isPart: part === 'x' } : { key: null, effect: 'unmarked' };
}
