import type { CurrencyPair, Decimal } from '@journal/core';
import { t } from '@lingui/core/macro';
import { INCOMPLETE_DATE, wordAmountProblem } from '@/components';
import { wordRateProblem } from '@/domain/currency/rate-words';
import { type TypedRate, readRate } from '@/domain/currency/typed-rate';
import type { Format } from '@/i18n/use-format';

export type FormErrors<Place extends string> = Partial<Record<Place, string>>;

/**
 * Reads a form's text field by field, and collects what is wrong under each field's name. What cannot be
 * read comes back as a stand-in, so check `isClean` before using any of it.
 */
export function formReader<Place extends string>(format: Format) {
  const errors: FormErrors<Place> = {};

  function fault(place: Place, message: string): Decimal {
    errors[place] ??= message;
    return '0';
  }

  function optional(place: Place, text: string, { signed = false } = {}): Decimal | null {
    const reading = signed ? format.readSigned(text) : format.read(text);
    if (reading.ok) return reading.value;
    return reading.problem === 'empty' ? null : fault(place, wordAmountProblem(reading, format.locale));
  }

  return {
    errors,
    fault,
    optional,
    isClean: (): boolean => Object.keys(errors).length === 0,
    amount: (place: Place, text: string, missing: string): Decimal =>
      optional(place, text) ?? fault(place, missing),
    fee: (place: Place, text: string): Decimal => optional(place, text, { signed: true }) ?? '0',
    rate: (place: Place, typed: TypedRate, pair: CurrencyPair): Decimal =>
      readRate(typed, pair, format.locale) ?? fault(place, wordRateProblem(typed, format)),
    time: <At extends string | undefined>(place: Place, at: At): At => {
      if (at === INCOMPLETE_DATE) fault(place, t`Enter the whole date and time`);
      return at;
    },
  };
}

interface TextFieldApi {
  state: { value: string | null; meta: { isBlurred: boolean; isDirty: boolean } };
  handleChange: (text: string) => void;
  handleBlur: () => void;
}

/** A `form.Field` as a text field's props. Its error waits until the user has left it, unless `isUrgent`. */
export function textProps(
  { state, handleChange, handleBlur }: TextFieldApi,
  error?: string,
  isUrgent = false,
) {
  const wasLeft = state.meta.isBlurred && state.meta.isDirty && state.value !== '';
  return {
    value: state.value ?? '',
    onChangeText: handleChange,
    onBlur: handleBlur,
    error: isUrgent || wasLeft ? error : undefined,
  };
}
