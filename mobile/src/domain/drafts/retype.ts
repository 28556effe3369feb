import { amountAsTyped, parseAmount } from '@journal/core';

/** Rewrites the text of one amount for the device's present locale. */
export type Retype = (text: string) => string;

export function retyping(from: string, to: string): Retype {
  return (text) => {
    const amount = parseAmount(text, from);
    return amount === null ? text : amountAsTyped(amount, to);
  };
}
