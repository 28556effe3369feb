import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useId, useState } from 'react';
import { useScheme } from '../theme/use-colors';
import { INCOMPLETE_DATE, type DateInputProps } from './date-input-props';
import { FieldFrame } from './field';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', latest: '9999-12-31', largest: '8vw' },
  datetime: {
    type: 'datetime-local',
    pattern: "yyyy-MM-dd'T'HH:mm",
    latest: '9999-12-31T23:59',
    largest: '5.3vw',
  },
} as const;

export function DateInput({
  mode,
  value,
  onChange,
  min,
  max,
  placeholder: _,
  testID,
  ...field
}: DateInputProps) {
  const colorScheme = useScheme();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState('');
  const { type, pattern, latest, largest } = INPUTS[mode];
  const asText = (date: Date | null | undefined) => (date ? lightFormat(date, pattern) : undefined);
  const report = (input: HTMLInputElement) => {
    setTyped(input.value);
    // While its year is typed, a date passes through the years 2, 20 and 202.
    if (input.validity.badInput || input.value.startsWith('0')) onChange(INCOMPLETE_DATE);
    else onChange(input.value === '' ? null : parseISO(input.value));
  };
  return (
    <FieldFrame focused={focused} messageId={messageId} {...field}>
      <input
        type={type}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? messageId : undefined}
        data-testid={testID}
        value={value === INCOMPLETE_DATE ? typed : (asText(value) ?? '')}
        min={asText(min)}
        // With no maximum, browsers take six-digit years.
        max={asText(max) ?? latest}
        onChange={({ target }) => report(target)}
        // A browser reports no change between an empty date and a half-typed one.
        onKeyUp={({ currentTarget }) => currentTarget.value === '' && report(currentTarget)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // A date cannot wrap or scroll, so it grows with the text size only as far as the screen has room.
        style={{ colorScheme, fontSize: `min(var(--text-title), ${largest})` }}
        className="min-h-12 min-w-0 flex-1 bg-transparent font-sans text-title text-foreground tabular-nums outline-none"
      />
    </FieldFrame>
  );
}
