import type { TextFieldProps } from '@/components';
import type { EditorTarget, EditorValues } from './editor-values';
import type { InputName } from './faults';
import type { FormFocus } from './form-focus';

/** How the cards change the form. The object never changes, so a keystroke redraws only what it affects. */
export interface FormControls {
  focus: FormFocus;
  /** As they are now, for an event handler. */
  values: () => EditorValues;
  set: (change: Partial<EditorValues>) => void;
  /** As `set`, for a keystroke: that input's messages then wait for a pause. */
  type: (name: Extract<InputName, keyof EditorValues>, text: string) => void;
  typeTarget: (index: number, change: Partial<Pick<EditorTarget, 'price' | 'r' | 'weight'>>) => void;
  /** An input's ref, and its part in the keyboard's next-field order. */
  input: (name: InputName) => Partial<Omit<TextFieldProps, 'value' | 'onChangeText'>>;
}
