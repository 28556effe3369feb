import { useLingui } from '@lingui/react/macro';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DateInput } from './date-input';
import { INCOMPLETE_DATE, type DateInputProps } from './date-input-props';
import type { FieldProps } from './field';

export { INCOMPLETE_DATE };

interface DateFieldProps<Value> extends FieldProps {
  /** `INCOMPLETE_DATE` while half typed. The field then shows its own error, and the form must not submit. */
  value: Value;
  onChange: (value: Value) => void;
  /** Guide the picker, in the value's own format. A typed date can pass them, so check it too. */
  min?: string | null;
  max?: string | null;
  placeholder?: string;
  testID?: string;
}

// A day stands at noon. After a flight, Hermes's dates keep the old time zone and the picker has the new one, so
// midnight would show as the day before.
const asDate = (text: string | null | undefined) =>
  text && text !== INCOMPLETE_DATE ? parseISO(text.includes('T') ? text : `${text}T12:00`) : undefined;

const asInput = (text: string | null): DateInputProps['value'] =>
  text === INCOMPLETE_DATE ? text : (asDate(text) ?? null);

/** A calendar day on this device, as `YYYY-MM-DD`, or null for none. */
export function DateField({ value, onChange, min, max, error, ...props }: DateFieldProps<string | null>) {
  const { t } = useLingui();
  return (
    <DateInput
      mode="date"
      value={asInput(value)}
      min={asDate(min)}
      max={asDate(max)}
      error={value === INCOMPLETE_DATE ? t`Enter the whole date` : error}
      onChange={(day) => onChange(day instanceof Date ? lightFormat(day, 'yyyy-MM-dd') : day)}
      {...props}
    />
  );
}

/** An instant as an ISO string, picked to the minute in the device's time zone. */
export function DateTimeField({ value, onChange, min, max, error, ...props }: DateFieldProps<string>) {
  const { t } = useLingui();
  return (
    <DateInput
      mode="datetime"
      value={asInput(value)}
      min={asDate(min)}
      max={asDate(max)}
      error={value === INCOMPLETE_DATE ? t`Enter the whole date and time` : error}
      onChange={(moment) => onChange(moment instanceof Date ? moment.toISOString() : INCOMPLETE_DATE)}
      {...props}
    />
  );
}
