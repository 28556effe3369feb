import { HANDLE_LENGTH, handleSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { accounts } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import { Sheet } from '@/components';
import type { SettingSheetProps } from '@/domain/settings/setting-sheets';
import { OneFieldForm } from '../sign-in/one-field-form';

export function HandleSheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Public handle`} {...sheet}>
      <HandleForm onSaved={sheet.onClose} />
    </Sheet>
  );
}

function HandleForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useLingui();
  const { min, max } = HANDLE_LENGTH;

  async function save(typed: string): Promise<string | void> {
    const handle = handleSchema.safeParse(typed).data;
    if (!handle) return t`Use ${min} to ${max} letters (A to Z), digits or underscores`;
    return accounts
      .updateProfile({ method: 'PUT', path: '/account/handle', body: { handle } })
      .then(onSaved, wordApiError);
  }

  return (
    <OneFieldForm
      className="p-0"
      initial={accounts.account?.handle}
      field={{
        hideLabel: true,
        label: t`Public handle`,
        testID: 'handle',
        prefix: '@',
        hint: t`Other traders see this beside your public setups, and never your e-mail.`,
        autoFocus: true,
        selectTextOnFocus: true,
        enterKeyHint: 'done',
      }}
      button={{ label: t`Save` }}
      onSubmit={save}
    />
  );
}
