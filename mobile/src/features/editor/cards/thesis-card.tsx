import { useLingui } from '@lingui/react/macro';
import { Card, TextField } from '@/components';
import type { FormControls } from '../form/form-controls';

interface ThesisCardProps {
  thesis: string;
  error?: string;
  controls: FormControls;
}

export function ThesisCard({ thesis, error, controls }: ThesisCardProps) {
  const { t } = useLingui();
  return (
    <Card label={t`Thesis`}>
      <TextField
        multiline
        hideLabel
        label={t`Thesis`}
        placeholder={t`Optional. Why this trade, and what would prove it wrong?`}
        testID="thesis"
        inputClassName="max-h-60"
        value={thesis}
        error={error}
        onChangeText={(text) => controls.type('thesis', text)}
        {...controls.input('thesis')}
      />
    </Card>
  );
}
