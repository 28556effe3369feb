import { useLingui } from '@lingui/react/macro';
import { type ReactNode, memo } from 'react';
import {
  AmountField,
  Card,
  FieldCell,
  FieldError,
  FieldRow,
  SegmentedControl,
  TextField,
} from '@/components';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import type { EditorValues } from '../form/editor-values';
import { type Fault, flipPlace, messageAt } from '../form/faults';
import type { FormControls } from '../form/form-controls';
import type { Account } from '../form/read-values';
import { AccountField } from './account-field';
import { FlipOffer } from './flip-offer';

type InstrumentProps = Pick<EditorValues, 'ticker' | 'assetClass' | 'direction'> & {
  error?: string;
  autoFocus: boolean;
  controls: FormControls;
};

function Instrument({ ticker, assetClass, direction, error, autoFocus, controls }: InstrumentProps) {
  const { t } = useLingui();
  return (
    <>
      <FieldRow className="items-end">
        <FieldCell digits={Math.max(6, ticker.length * 1.3)}>
          <TextField
            label={t`Ticker`}
            testID="ticker"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            autoFocus={autoFocus}
            inputClassName="font-semibold web:uppercase"
            value={ticker}
            onChangeText={(text) => controls.type('ticker', text)}
            invalid={Boolean(error)}
            {...controls.input('ticker')}
          />
        </FieldCell>
        <FieldCell digits={9}>
          <SegmentedControl
            label={t`Asset class`}
            className="min-h-13"
            value={assetClass}
            onChange={(chosen) => controls.set({ assetClass: chosen })}
            options={[
              { value: 'stock', label: t(ASSET_CLASS_NAMES.stock) },
              { value: 'crypto', label: t(ASSET_CLASS_NAMES.crypto) },
            ]}
          />
        </FieldCell>
      </FieldRow>
      {error ? <FieldError>{error}</FieldError> : null}
      <SegmentedControl
        label={t`Direction`}
        value={direction}
        onChange={(chosen) => controls.set({ direction: chosen })}
        options={[
          { value: 'long', label: t(DIRECTION_NAMES.long), icon: 'long', tone: 'gain' },
          { value: 'short', label: t(DIRECTION_NAMES.short), icon: 'short', tone: 'loss' },
        ]}
      />
    </>
  );
}

interface SizingFieldProps {
  name: 'entry' | 'stop' | 'riskPct';
  label: string;
  value: string;
  currency?: string;
  error?: string;
  controls: FormControls;
}

/** Its message runs the card's width beneath the row, where it has room to be read. */
const SizingField = memo(function SizingField({ name, error, controls, ...field }: SizingFieldProps) {
  const isRisk = name === 'riskPct';
  return (
    <AmountField
      testID={isRisk ? 'risk-pct' : name}
      selectTextOnFocus={isRisk}
      invalid={Boolean(error)}
      accessibilityHint={error}
      onChangeText={(text) => controls.type(name, text)}
      {...field}
      {...controls.input(name)}
    />
  );
});

interface SetupCardProps {
  values: EditorValues;
  account: Account;
  faults: readonly Fault[];
  startsEmpty: boolean;
  controls: FormControls;
  /** Notes on the size. */
  children: ReactNode;
}

export function SetupCard({ values, account, faults, startsEmpty, controls, children }: SetupCardProps) {
  const { t } = useLingui();
  const { ticker, assetClass, direction, entry, stop, riskPct } = values;
  const { accountSize, currency } = account;
  const priceDigits = Math.max(7, entry.length, stop.length);
  const entryError = messageAt(faults, 'entry');
  const stopError = messageAt(faults, 'stop');
  const riskError = messageAt(faults, 'riskPct');
  return (
    <Card>
      <Instrument
        ticker={ticker}
        assetClass={assetClass}
        direction={direction}
        error={messageAt(faults, 'ticker')}
        autoFocus={startsEmpty}
        controls={controls}
      />
      <FieldRow>
        <FieldCell digits={priceDigits}>
          <SizingField
            name="entry"
            label={t`Entry`}
            value={entry}
            currency={currency}
            error={entryError}
            controls={controls}
          />
        </FieldCell>
        <FieldCell digits={priceDigits}>
          <SizingField
            name="stop"
            label={t`Stop`}
            value={stop}
            currency={currency}
            error={stopError}
            controls={controls}
          />
        </FieldCell>
      </FieldRow>
      {entryError ? <FieldError>{entryError}</FieldError> : null}
      {stopError && stopError !== entryError ? <FieldError>{stopError}</FieldError> : null}
      {flipPlace(faults) === 'stop' && <FlipOffer direction={direction} controls={controls} />}
      <FieldRow>
        <FieldCell digits={4}>
          <SizingField
            name="riskPct"
            label={t`Risk %`}
            value={riskPct}
            error={riskError}
            controls={controls}
          />
        </FieldCell>
        <FieldCell digits={11} grow={2}>
          <AccountField accountSize={accountSize} currency={currency} controls={controls} />
        </FieldCell>
      </FieldRow>
      {riskError ? <FieldError>{riskError}</FieldError> : null}
      {children}
    </Card>
  );
}
