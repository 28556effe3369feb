import { HANDLE_LENGTH, handleSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { accounts } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import { Button, Sheet, TextField, useSingleFlight } from '@/components';

export function HandleSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useLingui();
  const [saved] = useState(() => accounts.account?.handle ?? '');
  const [typed, setTyped] = useState(saved);
  const [error, setError] = useState<string | null>(null);
  const { min, max } = HANDLE_LENGTH;

  const save = useSingleFlight(async () => {
    const handle = handleSchema.safeParse(typed).data;
    if (!handle) return setError(t`Use ${min} to ${max} letters (A to Z), digits or underscores`);
    await accounts
      .updateProfile({ method: 'PUT', path: '/account/handle', body: { handle } })
      .then(onClose, (failure) => setError(wordApiError(failure)));
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t`Public handle`}
      dirty={typed !== saved}
      footer={<Button label={t`Save`} testID="sheet-submit" busy={save.pending} onPress={save.run} />}
    >
      <TextField
        label={t`Handle`}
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
    </Sheet>
  );
}
