import { useForm } from '@tanstack/react-form';
import { createStore } from 'zustand';
import type { TextFieldProps } from '@/components';
import type { InputName } from '@/domain/plan/field-problems';
import type { EditorValues } from './editor-values';
import { FormFocus } from './form-focus';

const PAUSE_MS = 1000;
// Longer than a tap, so that a message appearing does not move a button from under the finger.
const AFTER_LEAVING_MS = 250;
/** On the way to 0.00001234. */
const ONLY_ZEROS = /^[0.,]*$/;
const MAX_UNDO_STEPS = 100;

export function useEditorForm(start: EditorValues) {
  return useForm({ defaultValues: start });
}

interface FormStatus {
  /** The input that the user is in the middle of, whose messages wait until they pause or leave it. */
  typing: InputName | null;
  triedToSave: boolean;
  /** The form before each step that can be undone, oldest first. */
  history: readonly EditorValues[];
  /** The form with nothing unsaved in it. */
  base: EditorValues;
}

/** How the cards change the form. The object never changes, so a keystroke redraws only what it affects. */
export class FormControls {
  readonly focus = new FormFocus();
  readonly status;
  private settling: ReturnType<typeof setTimeout> | undefined;
  /** All that is typed in one visit to an input is one step. */
  private stepInput: InputName | null = null;

  constructor(
    readonly form: ReturnType<typeof useEditorForm>,
    base: EditorValues,
  ) {
    this.status = createStore<FormStatus>(() => ({ typing: null, triedToSave: false, history: [], base }));
  }

  /** As they are now, for an event handler. */
  values(): EditorValues {
    return this.form.state.values;
  }

  /** One step that can be undone. */
  set(change: Partial<EditorValues>): void {
    this.beginStep(null);
    this.amend(change);
  }

  /** Part of the last step. */
  amend(change: Partial<EditorValues>): void {
    for (const name of Object.keys(change) as (keyof EditorValues)[]) {
      if (change[name] === this.values()[name]) continue;
      this.form.setFieldValue(name, change[name]!, { dontUpdateMeta: true, dontValidate: true });
    }
  }

  /** A keystroke that left `text` in an input. */
  type(input: InputName, text: string, change: Partial<EditorValues>): void {
    if (this.stepInput !== input) this.beginStep(input);
    if (this.status.getState().typing !== input) this.status.setState({ typing: input });
    if (ONLY_ZEROS.test(text)) clearTimeout(this.settling);
    else this.settleIn(PAUSE_MS);
    this.amend(change);
  }

  /** Takes in what is not the user's doing, such as another device's edit, so that Undo does not reverse it. */
  adopt(change: Partial<EditorValues>): void {
    const patched = (values: EditorValues): EditorValues => ({ ...values, ...change });
    this.status.setState(({ history, base }) => ({ history: history.map(patched), base: patched(base) }));
    this.amend(change);
  }

  undo(): void {
    const { history } = this.status.getState();
    const before = history[history.length - 1];
    if (!before) return;
    this.stepInput = null;
    this.status.setState({ history: history.slice(0, -1), typing: null });
    this.amend(before);
  }

  /** An input's ref, and its part in the keyboard's next-field order. */
  input(name: InputName): Partial<Omit<TextFieldProps, 'value' | 'onChangeText' | 'onChange'>> {
    return {
      ref: this.focus.refFor(name),
      onBlur: () => {
        this.stepInput = null;
        this.settleIn(AFTER_LEAVING_MS);
      },
      ...(name !== 'thesis' && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => this.focus.focusAfter(name),
      }),
    };
  }

  private beginStep(input: InputName | null): void {
    this.stepInput = input;
    this.status.setState(({ history }) => ({
      history: [...history.slice(1 - MAX_UNDO_STEPS), this.values()],
    }));
  }

  private settleIn(ms: number): void {
    clearTimeout(this.settling);
    this.settling = setTimeout(() => this.status.setState({ typing: null }), ms);
  }
}
