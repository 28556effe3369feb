import { currencySchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, ChipRow, FilterChip, Sheet, TextField, storeOrWarn } from '@/components';
import type { SettingSheetProps } from '@/domain/settings/setting-sheets';
import { changeSettings, useSettings } from '@/storage/settings';

const COMMON = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF', 'INR', 'HKD', 'SGD'];

function CurrencyForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useLingui();
  const [text, setText] = useState(useSettings().currency);
  const [tried, setTried] = useState(false);
  const currency = text.trim().toUpperCase();
  const valid = currencySchema.safeParse(currency).success;

  const save = () => {
    setTried(true);
    if (valid && storeOrWarn(() => changeSettings({ currency }))) onSaved();
  };
  return (
    <>
      <ChipRow>
        {COMMON.map((code) => (
          <FilterChip key={code} label={code} selected={code === currency} onPress={() => setText(code)} />
        ))}
      </ChipRow>
      <TextField
        label={t`Currency code`}
        testID="currency"
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        hint={t`Nothing is converted. Saved trades keep their own currency.`}
        error={tried && !valid ? t`Enter a three-letter code, such as SEK` : null}
      />
      <Button label={t`Save`} onPress={save} />
    </>
  );
}

export function CurrencySheet(sheet: SettingSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Currency`} {...sheet}>
      <CurrencyForm onSaved={sheet.onClose} />
    </Sheet>
  );
}
