import { HANDLE_LENGTH, handleSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { accounts } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import { Button, Sheet, TextField, useSingleFlight } from '@/components';
import type { SettingSheetProps } from '@/domain/settings/setting-sheets';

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
  const [typed, setTyped] = useState(() => accounts.account?.handle ?? '');
  const [error, setError] = useState<string | null>(null);
  const { min, max } = HANDLE_LENGTH;

  const save = useSingleFlight(async () => {
    const handle = handleSchema.safeParse(typed).data;
    if (!handle) return setError(t`Use ${min} to ${max} letters (A to Z), digits or underscores`);
    await accounts
      .updateProfile({ method: 'PUT', path: '/account/handle', body: { handle } })
      .then(onSaved, (failure) => setError(wordApiError(failure)));
  });

  return (
    <>
      <TextField
        hideLabel
        label={t`Public handle`}
        testID="handle"
        prefix="@"
        value={typed}
        error={error}
        hint={t`Other traders see this beside your public setups, and never your e-mail.`}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={save.run}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button label={t`Save`} busy={save.pending} onPress={save.run} />
    </>
  );
}
