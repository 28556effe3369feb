import { randomInt } from 'node:crypto';

// A position is a time followed by a random tie-break, all digits, so that every collation sorts it alike.
const DIGITS = 14;

const padded = (value: number): string => String(value).padStart(DIGITS, '0');

export const FUTURE_POSITION = '9'.repeat(2 * DIGITS);

export const positionAt = (time: number): string => padded(time) + padded(randomInt(10 ** DIGITS));

export const timeOfPosition = (position: string): number => Number(position.slice(0, DIGITS));
