import type { FieldProps } from './field';

export interface DateInputProps extends FieldProps {
  mode: 'date' | 'datetime';
  value: Date | null;
  /** Null when the user empties the field, which only a browser allows. */
  onChange: (value: Date | null) => void;
  min?: Date;
  max?: Date;
  placeholder?: string;
  testID?: string;
}
