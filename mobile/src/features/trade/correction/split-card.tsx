import { useLingui } from '@lingui/react/macro';
import { AmountField, Card, FieldCell, FieldRow } from '@/components';
import { textProps } from '@/domain/trade/form-reader';
import { useFormat } from '@/i18n/use-format';
import { CardAction } from '../cards/card-action';
import type { Correction } from './use-correction';

export function SplitCard({ correction, index }: { correction: Correction; index: number }) {
  const { t } = useLingui();
  const { form, values, errors, wasSubmitted } = correction;
  const day = useFormat().date(values.splits[index]!.at);
  const name = t`Split on ${day}`;
  const remove = (
    <CardAction
      label={t`Remove`}
      accessibilityLabel={t`Remove ${name}`}
      onPress={() => void form.removeFieldValue('splits', index)}
    />
  );
  return (
    <Card label={name} action={remove} testID="correct-split">
      <FieldRow>
        {(['newUnits', 'oldUnits'] as const).map((part) => (
          <FieldCell key={part} digits={7}>
            <form.Field name={`splits[${index}].${part}`}>
              {(field) => (
                <AmountField
                  selectTextOnFocus
                  label={part === 'newUnits' ? t`New units` : t`For old units`}
                  testID={`correct-${part}-${index}`}
                  {...textProps(field, errors[`${part}-${index}`], wasSubmitted)}
                />
              )}
            </form.Field>
          </FieldCell>
        ))}
      </FieldRow>
    </Card>
  );
}
