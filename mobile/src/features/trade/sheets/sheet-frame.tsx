import { useState } from 'react';
import { View } from 'react-native';
import {
  type Action,
  Banner,
  Button,
  type ButtonProps,
  DateTimeField,
  Sheet,
  type SheetProps,
} from '@/components';
import { useLingui } from '@lingui/react/macro';
import { useLeaveGuard } from '@/domain/trade/use-leave-guard';
import type { SheetSave } from './use-sheet-save';

interface SheetFrameProps extends Pick<SheetProps, 'title' | 'subtitle' | 'testID' | 'children'> {
  save: SheetSave;
  isDirty: boolean;
  /** A refusal that is about no one field, and the way past it. */
  obstacle?: string | null;
  remedy?: Action;
  submit: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
  /** Left of the submit button. */
  other?: ButtonProps | null;
}

/** A sheet that records something on the trade. */
export function SheetFrame({ save, isDirty, obstacle, remedy, submit, other, ...sheet }: SheetFrameProps) {
  // A phone's Back reaches the sheet, but a browser's leaves the whole screen.
  useLeaveGuard(save.isOpen && isDirty);
  const failure = obstacle ?? save.failure;
  return (
    <Sheet
      open={save.isOpen}
      onClose={save.onDone}
      dirty={isDirty}
      footer={
        <>
          {failure ? <Banner kind="error" testID="sheet-failure" message={failure} action={remedy} /> : null}
          <View className="flex-row flex-wrap gap-2">
            {other && <Button variant="dangerTinted" className="max-w-full grow" {...other} />}
            <Button className="max-w-full grow" testID="sheet-submit" {...submit} />
          </View>
        </>
      }
      {...sheet}
    />
  );
}

interface TimeFieldProps {
  /** Its value is empty until the user changes it, which stands for now, or for `held`. */
  field: { state: { value: string }; handleChange: (at: string) => void };
  held?: string;
  error?: string;
}

export function TimeField({ field, held, error }: TimeFieldProps) {
  const { t } = useLingui();
  const [openedAt] = useState(() => new Date().toISOString());
  return (
    <DateTimeField
      label={t`Date and time`}
      testID="sheet-time"
      value={field.state.value || (held ?? openedAt)}
      onChange={field.handleChange}
      error={error}
    />
  );
}
