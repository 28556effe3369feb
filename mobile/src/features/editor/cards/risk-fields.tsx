import { type Decimal, isRiskPctInRange, roundTo } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import {
  AmountField,
  FieldCell,
  FieldError,
  FieldFrame,
  FieldRow,
  Icon,
  OneLineText,
  Touchable,
} from '@/components';
import { messageAt } from '@/domain/plan/field-problems';
import { AccountSizeSheet } from '@/domain/settings/account-size-sheet';
import { useIsAccountSizeChosen } from '@/domain/settings/use-is-account-size-chosen';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';

/** The account size that the plan is sized from. Changing it changes Settings, and re-sizes this plan alone. */
function AccountField({
  size,
  currency,
  controls,
}: {
  size: Decimal;
  currency: string;
  controls: FormControls;
}) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const isChosen = useIsAccountSizeChosen();
  const isDefault = useSettings().accountSize === size && !isChosen;
  const shown = useFormat().money(size, currency);
  return (
    <>
      <FieldFrame label={isDefault ? t`Account size (default)` : t`Account size`}>
        <Touchable
          aria-label={t`Change account size, now ${shown}`}
          onPress={() => setOpen(true)}
          className="-mx-3 min-h-12 flex-1 flex-row items-center justify-between gap-1 px-3"
        >
          <OneLineText variant="title" className="font-normal" testID="plan-account-size">
            {shown}
          </OneLineText>
          <Icon name="edit" size={16} tone="accent" />
        </Touchable>
      </FieldFrame>
      <AccountSizeSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        onChanged={() => controls.amend({ resized: true })}
      />
    </>
  );
}

/** Out of range it keeps its digits, or 0.096 would read 0.1 beside the error. */
function shownRisk(riskPct: Decimal): Decimal {
  return isRiskPctInRange(riskPct) ? roundTo(riskPct, 2) : riskPct;
}

export function RiskRow({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const { reading, problems } = useFollowing();
  const { form } = controls;
  const { accountSize, currency } = reading.account;
  const error = messageAt(problems, 'riskPct');
  const followed =
    reading.size && reading.values.quantity !== null ? format.typed(shownRisk(reading.size.riskPct)) : '';
  return (
    <>
      <FieldRow>
        <FieldCell digits={Math.max(4, followed.length)}>
          <form.Subscribe selector={({ values }) => values.quantity !== null}>
            {(isSizeChosen) => (
              <form.Field name="riskPct">
                {({ state }) => (
                  <AmountField
                    selectTextOnFocus
                    label={t`Risk %`}
                    testID="risk-pct"
                    invalid={Boolean(error)}
                    accessibilityHint={error}
                    value={isSizeChosen ? followed : state.value}
                    onChangeText={(riskPct) => controls.type('riskPct', riskPct, { riskPct, quantity: null })}
                    {...controls.input('riskPct')}
                  />
                )}
              </form.Field>
            )}
          </form.Subscribe>
        </FieldCell>
        <FieldCell digits={11} grow={2}>
          <AccountField size={accountSize} currency={currency} controls={controls} />
        </FieldCell>
      </FieldRow>
      {error ? <FieldError>{error}</FieldError> : null}
    </>
  );
}
