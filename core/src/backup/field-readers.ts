import { z } from 'zod';
import { lenientAmount } from '../amounts';
import { EARLIEST_TIME } from '../trade';

/*
 * A file holds a million values, and without a JIT a schema costs many times what a pattern does. So a value that is
 * already spelled as it is stored passes on a pattern, and only the rest go through a schema, which also words the fault.
 */

/** A value that cannot be read. Each enclosing reader adds its step to the path. */
export class FieldProblem extends Error {
  path = '';
}

export type Reader<Value> = (value: unknown) => Value;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export function refuse(path: string, reason: string): never {
  throw Object.assign(new FieldProblem(reason), { path: path && `.${path}` });
}

function within(step: string, error: unknown): unknown {
  if (error instanceof FieldProblem) error.path = step + error.path;
  return error;
}

const KINDS: Record<string, string> = { string: 'text', array: 'a list', object: 'an object' };
const mustBe = (kind: string, value: unknown): string =>
  value === undefined || value === null ? 'is missing' : `must be ${KINDS[kind] ?? `a ${kind}`}`;

/** Words zod's own findings to follow a field's name. */
function reasonFor(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return 'is missing';
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  return issue.code === 'invalid_type' ? mustBe(issue.expected, issue.input) : undefined;
}

export function bySchema<Value>(schema: z.ZodType<Value>, isClean?: RegExp): Reader<Value> {
  return (value) => {
    if (typeof value === 'string' && isClean?.test(value)) return value as Value;
    const result = schema.safeParse(value, { error: reasonFor });
    if (result.success) return result.data;
    const { path, message } = result.error.issues[0]!;
    const steps = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`));
    throw within(steps.join(''), new FieldProblem(message));
  };
}

/** For a field that has few values in a file, such as a ticker. */
export function remembered<Value>(read: Reader<Value>): Reader<Value> {
  const known = new Map<unknown, Value>();
  return (value) => {
    if (known.size > 10_000) known.clear();
    if (!known.has(value)) known.set(value, read(value));
    return known.get(value)!;
  };
}

export function optional<Value>(read: Reader<Value>): Reader<Value | undefined> {
  return (value) => (value === undefined || value === null ? undefined : read(value));
}

export function listOf<Item>(read: Reader<Item>, limit: number): Reader<Item[]> {
  return (value) => {
    if (!Array.isArray(value)) return refuse('', mustBe('array', value));
    if (value.length > limit) return refuse('', `must have at most ${limit} entries`);
    return value.map((item, index) => {
      try {
        return read(item);
      } catch (error) {
        throw within(`[${index}]`, error);
      }
    });
  };
}

type Read<Shape> = { [Field in keyof Shape]: Shape[Field] extends Reader<infer Value> ? Value : never };

export function objectOf<Shape extends Record<string, Reader<unknown>>>(shape: Shape): Reader<Read<Shape>> {
  const fields = Object.keys(shape);
  const readers = Object.values(shape);
  return (value) => {
    if (!isObject(value)) return refuse('', mustBe('object', value));
    // Starting with every field in place, since an object that gains dozens one by one becomes a slow table.
    const read: Record<string, unknown> = { ...shape };
    let at = 0;
    try {
      for (; at < fields.length; at++) read[fields[at]!] = readers[at]!(value[fields[at]!]);
    } catch (error) {
      throw within(`.${fields[at]}`, error);
    }
    return read as Read<Shape>;
  };
}

export function textOfAtMost(length: number): Reader<string> {
  return (value) => {
    if (typeof value !== 'string') return refuse('', mustBe('string', value));
    const text = value.trim();
    return text.length > length ? refuse('', `must be at most ${length} characters`) : text;
  };
}

const bare = (word: string): string => word.toLowerCase().replace(/[\s_-]/g, '');

/** Takes the choices in any letter case: "LONG", "Scale in". */
export function anyCase<Schema extends z.ZodEnum>(schema: Schema) {
  const choices = new Map(schema.options.map((choice) => [bare(String(choice)), choice]));
  return z.preprocess(
    (value) => (typeof value === 'string' ? (choices.get(bare(value)) ?? value) : value),
    schema,
  );
}

const PLAIN_POSITIVE = /^(?:[1-9]\d{0,14}(?:\.\d{0,17}[1-9])?|0\.\d{0,17}[1-9])$/;

/** For a schema that takes every positive amount. */
export function amountBy(schema: z.ZodType<string>): Reader<string> {
  const read = bySchema(lenientAmount(schema), PLAIN_POSITIVE);
  const takesZero = schema.validate('0');
  return (value) => (value === '0' && takesZero ? value : read(value));
}

const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(\.\d+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)$/;
const PLAIN_TIME =
  /^2\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d\d\d)?Z$/;
const calendarDate = z.iso.date();

/** Without a zone, a time could fall on either of two days; that is refused rather than guessed. */
export const time: Reader<string> = (value) => {
  if (typeof value !== 'string') return refuse('', mustBe('string', value));
  if (PLAIN_TIME.test(value)) return value.length === 20 ? `${value.slice(0, 19)}.000Z` : value;

  const [, date, minutes, seconds = ':00', fraction = '.', zoneHours, zoneMinutes = '00'] =
    ZONED_TIME.exec(value.trim().toUpperCase()) ?? [];
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const instant = new Date(`${date}T${minutes}${seconds}${fraction.padEnd(4, '0').slice(0, 4)}${zone}`);
  if (!calendarDate.validate(date) || Number.isNaN(instant.getTime())) {
    return refuse('', 'must be a date and time with its zone, such as 2026-03-02T15:00:00Z');
  }
  const text = instant.toISOString();
  return text >= EARLIEST_TIME && text < '3' ? text : refuse('', 'must be in a year from 1900 to 2999');
};
