import type { AssetClass, Direction } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { SegmentedControl, TextField, type TextFieldProps } from '@/components';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from './trade-chips';

/** Longer than this, a ticker needs smaller type to fit a small phone. */
const LONG_TICKER = 14;

export function TickerField(props: Omit<TextFieldProps, 'label'> & { value: string }) {
  const { t } = useLingui();
  const size = props.value.length > LONG_TICKER ? 'text-[16px]' : '';
  return (
    <TextField
      label={t`Ticker`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      inputClassName={`font-semibold web:uppercase ${size}`}
      {...props}
    />
  );
}

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function AssetClassControl(props: ChoiceProps<AssetClass>) {
  const { t } = useLingui();
  return (
    <SegmentedControl<AssetClass>
      label={t`Asset class`}
      options={[
        { value: 'stock', label: t(ASSET_CLASS_NAMES.stock) },
        { value: 'crypto', label: t(ASSET_CLASS_NAMES.crypto) },
      ]}
      {...props}
    />
  );
}

export function DirectionControl(props: ChoiceProps<Direction>) {
  const { t } = useLingui();
  return (
    <SegmentedControl<Direction>
      label={t`Direction`}
      options={[
        { value: 'long', label: t(DIRECTION_NAMES.long), icon: 'long', tone: 'gain' },
        { value: 'short', label: t(DIRECTION_NAMES.short), icon: 'short', tone: 'loss' },
      ]}
      {...props}
    />
  );
}
