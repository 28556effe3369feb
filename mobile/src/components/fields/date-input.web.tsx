import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useId, useState } from 'react';
import { useScheme } from '../theme/use-colors';
import type { DateInputProps } from './date-input-props';
import { FieldFrame } from './field';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', latest: '9999-12-31' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", latest: '9999-12-31T23:59' },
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
  // A half-typed date reads as empty. It stays as typed until the user leaves the field.
  const [incomplete, setIncomplete] = useState(false);
  const { type, pattern, latest } = INPUTS[mode];
  const asText = (date: Date | null | undefined) => (date ? lightFormat(date, pattern) : undefined);
  return (
    <FieldFrame focused={focused} messageId={messageId} {...field}>
      <input
        type={type}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? messageId : undefined}
        data-testid={testID}
        value={incomplete ? '' : (asText(value) ?? '')}
        min={asText(min)}
        // With no maximum, browsers take six-digit years.
        max={asText(max) ?? latest}
        onChange={({ target }) => {
          setIncomplete(target.value === '');
          onChange(target.value === '' ? null : parseISO(target.value));
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setIncomplete(false);
        }}
        style={{ colorScheme }}
        className="min-h-12 min-w-0 flex-1 bg-transparent font-sans text-title text-foreground tabular-nums outline-none"
      />
    </FieldFrame>
  );
}
