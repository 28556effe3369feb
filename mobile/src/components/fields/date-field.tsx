import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DateInput } from './date-input';
import type { FieldProps } from './field';

interface DateFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
  /** Guide the picker, in the value's own format. A typed date can pass them, so check it too. */
  min?: string | null;
  max?: string | null;
  placeholder?: string;
  testID?: string;
}

const asDate = (text: string | null | undefined) => (text ? parseISO(text) : undefined);

/** A calendar day on this device, as `YYYY-MM-DD`, or null for none. */
export function DateField({ value, onChange, min, max, ...props }: DateFieldProps<string | null>) {
  return (
    <DateInput
      mode="date"
      value={asDate(value) ?? null}
      min={asDate(min)}
      max={asDate(max)}
      onChange={(day) => onChange(day && lightFormat(day, 'yyyy-MM-dd'))}
      {...props}
    />
  );
}

/** An instant as an ISO string, picked to the minute in the device's time zone. */
export function DateTimeField({ value, onChange, min, max, ...props }: DateFieldProps<string>) {
  return (
    <DateInput
      mode="datetime"
      value={parseISO(value)}
      min={asDate(min)}
      max={asDate(max)}
      onChange={(moment) => moment && onChange(moment.toISOString())}
      {...props}
    />
  );
}
