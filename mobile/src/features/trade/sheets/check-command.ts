import type { Command, Refusal, Trade } from '@journal/core';
import type { FormErrors } from '@/domain/trade/form-reader';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import type { SheetSave } from './use-sheet-save';

interface Reading<Place extends string> {
  errors: FormErrors<Place>;
  isClean: () => boolean;
}

export interface CheckedCommand<Place extends string> {
  /** Null while anything is wrong. */
  command: Command | null;
  after: Trade | null;
  errors: FormErrors<Place>;
  /** A refusal that is about no one field. */
  obstacle: string | null;
}

/** Tries a small sheet's command once its fields can be read, and puts a refusal with the field that `placeOf` names. */
export function checkCommand<Place extends string>(
  command: Command,
  { errors, isClean }: Reading<Place>,
  placeOf: (refusal: Refusal) => NoInfer<Place> | undefined,
  { trade, tryOut }: SheetSave,
  format: Format,
): CheckedCommand<Place> {
  const result = isClean() ? tryOut(command) : null;
  if (result?.ok) return { command, after: result.trade, errors, obstacle: null };
  const message = result && wordRefusal(result.refusal, trade, format);
  const place = result && placeOf(result.refusal);
  return {
    command: null,
    after: null,
    errors: place ? { ...errors, [place]: message } : errors,
    obstacle: place ? null : message,
  };
}

export const isAboutTime = ({ code }: Refusal): boolean =>
  code.startsWith('time') || code === 'entryAfterFill';
