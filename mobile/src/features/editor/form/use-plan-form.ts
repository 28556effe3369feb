import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { EditorValues } from './editor-values';
import type { FormControls } from './form-controls';
import { FormFocus } from './form-focus';
import { useTyping } from './use-typing';

/** Holds the form's values. `onSubmit` is given them as they are at the tap, valid or not. */
export function usePlanForm(
  start: EditorValues,
  onSubmit: (values: EditorValues, focus: FormFocus) => Promise<void>,
) {
  const { typing, typingEvents } = useTyping();
  const [focus] = useState(() => new FormFocus());
  const form = useForm({ defaultValues: start, onSubmit: ({ value }) => onSubmit(value, focus) });
  const values = useStore(form.store, (state) => state.values);
  const triedToSave = useStore(form.store, (state) => state.submissionAttempts > 0);

  const [controls] = useState((): FormControls => {
    const set: FormControls['set'] = (change) => {
      for (const name of Object.keys(change) as (keyof EditorValues)[]) {
        form.setFieldValue(name, change[name]!);
      }
    };
    return {
      focus,
      values: () => form.state.values,
      set,
      type: (name, text) => {
        typingEvents.typed(name, text);
        set({ [name]: text });
      },
      typeTarget: (index, change) => {
        const part = change.weight !== undefined ? 'weight' : change.price !== undefined ? 'price' : 'r';
        typingEvents.typed(`${part}-${index}`, change[part] ?? '');
        const { targets } = form.state.values;
        set({ targets: targets.map((target, at) => (at === index ? { ...target, ...change } : target)) });
      },
      input: (name) => ({
        ref: focus.refFor(name),
        onBlur: typingEvents.left,
        ...(name !== 'thesis' && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => focus.focusAfter(name),
        }),
      }),
    };
  });

  const submit = () => {
    typingEvents.finished();
    return form.handleSubmit();
  };
  const restart = (fresh: EditorValues) => {
    form.reset();
    controls.set(fresh);
  };
  return { values, typing, triedToSave, controls, submit, restart };
}
