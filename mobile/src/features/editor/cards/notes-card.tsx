import { useLingui } from '@lingui/react/macro';
import { Card, TextField } from '@/components';
import { SetupChips } from '@/domain/labels/label-chips';
import { messageAt } from '@/domain/plan/field-problems';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';

export function NotesCard({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const { form } = controls;
  const error = messageAt(useFollowing().problems, 'thesis');
  return (
    <Card className="gap-1.5 pt-3">
      <form.Field name="setup">
        {({ state }) => (
          <SetupChips saves="withForm" value={state.value} onChange={(setup) => controls.set({ setup })} />
        )}
      </form.Field>
      <form.Field name="thesis">
        {({ state }) => (
          <TextField
            multiline
            label={t`Thesis`}
            placeholder={t`Optional: why this trade?`}
            testID="thesis"
            inputClassName="max-h-60 min-h-[4.25rem]"
            value={state.value}
            error={error}
            onChangeText={(thesis) => controls.type('thesis', thesis, { thesis })}
            {...controls.input('thesis')}
          />
        )}
      </form.Field>
    </Card>
  );
}
