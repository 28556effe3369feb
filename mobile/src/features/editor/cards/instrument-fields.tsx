import { type AssetClass, MAX_TICKER_LENGTH } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View, useWindowDimensions } from 'react-native';
import {
  FieldCell,
  FieldError,
  FieldRow,
  SegmentedControl,
  TextField,
  useTextScale,
  useTextWidth,
} from '@/components';
import { PriceCurrencyButton } from '@/domain/currency/price-currency-button';
import { messageAt } from '@/domain/plan/field-problems';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { choosingAssetClass, choosingPriceCurrency, suggestedFor } from '../form/suggestions';

/** Bold capitals are wider than digits. */
const CAPITAL_WIDTH = 1.3;
/** At the standard text size: the type, a capital's share of it, and all that is beside a full-width field's text. */
const TICKER_TYPE = { size: 17, capital: 0.7, margins: 92 };

export function TickerRow({ controls, autoFocus }: { controls: FormControls; autoFocus: boolean }) {
  const { t } = useLingui();
  const { reading, problems } = useFollowing();
  const { form } = controls;
  const { length } = reading.values.ticker;
  const fittingSize = (useWindowDimensions().width - TICKER_TYPE.margins) / (length * TICKER_TYPE.capital);
  const shrinks = fittingSize < TICKER_TYPE.size * useTextScale();
  const error = messageAt(problems, 'ticker');
  const type = (ticker: string) =>
    controls.type('ticker', ticker, { ticker, ...suggestedFor({ ...controls.values(), ticker }) });
  const choose = (assetClass: AssetClass) => controls.set(choosingAssetClass(controls.values(), assetClass));
  return (
    <>
      <FieldRow className="items-end">
        <FieldCell digits={Math.max(8, length * CAPITAL_WIDTH - 2)}>
          <form.Field name="ticker">
            {({ state }) => (
              <TextField
                label={t`Ticker`}
                testID="ticker"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                autoFocus={autoFocus}
                inputClassName="font-semibold web:uppercase"
                {...(shrinks &&
                  length <= MAX_TICKER_LENGTH && {
                    allowFontScaling: false,
                    style: { fontSize: fittingSize },
                  })}
                value={state.value}
                onChangeText={type}
                invalid={Boolean(error)}
                accessibilityHint={error}
                {...controls.input('ticker')}
              />
            )}
          </form.Field>
        </FieldCell>
        <FieldCell digits={7}>
          <form.Field name="assetClass">
            {({ state }) => (
              <SegmentedControl
                label={t`Asset class`}
                className="min-h-13"
                value={state.value}
                onChange={choose}
                options={[
                  { value: 'stock', label: t(ASSET_CLASS_NAMES.stock) },
                  { value: 'crypto', label: t(ASSET_CLASS_NAMES.crypto) },
                ]}
              />
            )}
          </form.Field>
        </FieldCell>
      </FieldRow>
      {error ? <FieldError>{error}</FieldError> : null}
    </>
  );
}

/** Just above the prices, so it also names their currency. */
export function DirectionRow({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const { currency } = useFollowing().reading.pair;
  const flexBasis = useTextWidth()(150);
  const { form } = controls;
  return (
    <FieldRow>
      <View className="shrink grow-[100]" style={{ flexBasis }}>
        <form.Field name="direction">
          {({ state }) => (
            <SegmentedControl
              label={t`Direction`}
              value={state.value}
              onChange={(direction) => controls.set({ direction })}
              options={[
                { value: 'long', label: t(DIRECTION_NAMES.long), icon: 'long', tone: 'gain' },
                { value: 'short', label: t(DIRECTION_NAMES.short), icon: 'short', tone: 'loss' },
              ]}
            />
          )}
        </form.Field>
      </View>
      <View className="grow">
        <form.Field name="priceCurrency">
          {({ state }) => (
            <PriceCurrencyButton
              value={state.value}
              currency={currency}
              onChange={(code) => controls.set(choosingPriceCurrency(controls.values(), code))}
            />
          )}
        </form.Field>
      </View>
    </FieldRow>
  );
}
