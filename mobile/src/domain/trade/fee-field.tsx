import { useLingui } from '@lingui/react/macro';
import { AmountField, type AmountFieldProps } from '@/components';

/** A fill's fee, in the account's currency. Below 0 it is a rebate. */
export function FeeField(props: Omit<AmountFieldProps, 'label'> & { label?: string }) {
  const { t } = useLingui();
  const hint = props.value.startsWith('-') ? t`Below 0, it is a rebate` : undefined;
  return <AmountField signed isMoney selectTextOnFocus label={t`Fee (optional)`} hint={hint} {...props} />;
}
