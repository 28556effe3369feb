import { useForm, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import {
  Button,
  type ButtonProps,
  Card,
  TextField,
  type TextFieldProps,
  useSheetTyping,
  useSingleFlight,
} from '@/components';

interface OneFieldFormProps {
  initial?: string;
  field: TextFieldProps;
  button: Omit<ButtonProps, 'onPress'>;
  /** Resolves to what went wrong, in words, or to nothing. */
  onSubmit: (typed: string) => Promise<string | void>;
  className?: string;
  /** Under the button. */
  children?: ReactNode;
}

/** One step of signing in: a field that the server judges, and its button. */
export function OneFieldForm({
  initial = '',
  field,
  button,
  onSubmit,
  className,
  children,
}: OneFieldFormProps) {
  // Not a validator's error, which would block sending the same text again once the connection is back.
  const [failure, setFailure] = useState<string | null>(null);
  const form = useForm({
    defaultValues: { typed: initial },
    onSubmit: async ({ value }) => setFailure((await onSubmit(value.typed)) ?? null),
  });
  useSheetTyping(useStore(form.store, (state) => !state.isDefaultValue));
  const submit = useSingleFlight(() => form.handleSubmit());
  return (
    <Card className={className}>
      <form.Field name="typed" listeners={{ onChange: () => setFailure(null) }}>
        {({ state, handleChange }) => (
          <TextField
            value={state.value}
            error={failure}
            onChangeText={handleChange}
            onSubmitEditing={submit.run}
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      </form.Field>
      <Button {...button} busy={submit.pending} onPress={submit.run} />
      {children}
    </Card>
  );
}
