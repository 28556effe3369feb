import type { FieldProps } from './field';

/** A half-typed date, which only a browser allows. It parses as no date, so it can never pass for "now". */
export const INCOMPLETE_DATE = 'incomplete';

type DateValue = Date | typeof INCOMPLETE_DATE | null;

export interface DateInputProps extends FieldProps {
  mode: 'date' | 'datetime';
  value: DateValue;
  /** Null when the user empties the field, which only a browser allows. */
  onChange: (value: DateValue) => void;
  min?: Date;
  max?: Date;
  placeholder?: string;
  testID?: string;
}
