import { isPositive } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import {
  AmountField,
  Button,
  OneLineText,
  Icon,
  Sheet,
  Touchable,
  storeOrWarn,
  wordAmountProblem,
  FieldFrame,
} from '@/components';
import { useFormat } from '@/i18n/use-format';
import { changeSettings, useSettings } from '@/storage/settings';
import type { FormControls } from '../form/form-controls';
import type { Account } from '../form/read-values';

/** The account size that the plan is sized from. Changing it changes Settings, and re-sizes this plan alone. */
export function AccountField({ accountSize, currency, controls }: Account & { controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const shown = format.money(accountSize, currency);

  const type = (typed: string) => {
    setText(typed);
    setError(null);
  };
  const open = () => {
    type(format.masked ? '' : format.typed(settings.accountSize));
    setOpen(true);
  };
  const submit = () => {
    const amount = format.read(text);
    if (!amount.ok) return setError(wordAmountProblem(amount, format.locale));
    if (!isPositive(amount.value)) return setError(t`The account size must be above 0`);
    if (!storeOrWarn(() => changeSettings({ accountSize: amount.value }))) return;
    controls.set({ resized: true });
    setOpen(false);
  };
  return (
    <>
      <FieldFrame label={t`Account size`}>
        <Touchable
          aria-label={t`Change account size, now ${shown}`}
          onPress={open}
          className="-mx-3 min-h-12 flex-1 flex-row items-center justify-between gap-1 px-3"
        >
          <OneLineText variant="title" className="font-normal" testID="account-size">
            {shown}
          </OneLineText>
          <Icon name="edit" size={16} tone="accent" />
        </Touchable>
      </FieldFrame>
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t`Account size`}
        footer={<Button label={t`Use this size`} testID="sheet-submit" onPress={submit} />}
      >
        <AmountField
          autoFocus
          hideLabel
          selectTextOnFocus
          label={t`Account size`}
          hint={t`Also changes it in Settings. Your other trades keep their size.`}
          testID="sheet-account-size"
          currency={settings.currency}
          value={text}
          error={error}
          onChangeText={type}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </Sheet>
    </>
  );
}
