import { MAX_NOTE_LENGTH, cancelPlan } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { TextField } from '@/components';
import { textProps } from '@/domain/trade/form-reader';
import { wordTooLong } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { SheetFrame } from './sheet-frame';
import { type TradeSheetProps, useSheetSave } from './use-sheet-save';

export function CancelSheet(sheet: TradeSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const save = useSheetSave(sheet);
  const form = useForm({
    defaultValues: { reason: '' },
    onSubmit: ({ value }) => save.store(cancelPlan(value.reason), { message: t`Plan cancelled` }),
  });
  const isDirty = useStore(form.store, ({ isDefaultValue }) => !isDefaultValue);
  return (
    <SheetFrame
      save={save}
      title={t`Cancel this plan?`}
      subtitle={t`It moves to History and counts in no figure. It can be duplicated, but not reopened.`}
      testID="cancel-sheet"
      isDirty={isDirty}
      other={{ label: t`Keep plan`, variant: 'secondary', onPress: sheet.onDone }}
      submit={{ label: t`Cancel plan`, variant: 'danger', onPress: () => form.handleSubmit() }}
    >
      <form.Field
        name="reason"
        validators={{
          onChange: ({ value }) =>
            value.trim().length > MAX_NOTE_LENGTH ? wordTooLong(MAX_NOTE_LENGTH, format) : undefined,
        }}
      >
        {(field) => (
          <TextField
            multiline
            label={t`Reason (optional)`}
            testID="sheet-note"
            {...textProps(field, field.state.meta.errors[0], true)}
          />
        )}
      </form.Field>
    </SheetFrame>
  );
}
