import { type AssetClass, suggestInstrument } from '@journal/core';
import { habitsOf } from '@/domain/plan/habits';
import { currentJournal } from '@/storage/current-journal';
import { settings } from '@/storage/settings';
import type { EditorValues } from './editor-values';

type Instrument = Pick<EditorValues, 'ticker' | 'assetClass' | 'priceCurrency' | 'followsTicker'>;

/** The asset class and price currency that go with the ticker, but for any that the user chose. */
export function suggestedFor(values: Instrument): Pick<EditorValues, 'assetClass' | 'priceCurrency'> {
  const { ticker, followsTicker } = values;
  const { assetClass, priceCurrency } = suggestInstrument(ticker, habitsOf(currentJournal()), {
    currency: settings.get().currency,
    assetClass: followsTicker.assetClass ? undefined : values.assetClass,
  });
  return { assetClass, priceCurrency: followsTicker.priceCurrency ? priceCurrency : values.priceCurrency };
}

export function choosingAssetClass(values: Instrument, assetClass: AssetClass): Partial<EditorValues> {
  const followsTicker = { ...values.followsTicker, assetClass: false };
  return { followsTicker, ...suggestedFor({ ...values, assetClass, followsTicker }) };
}

export function choosingPriceCurrency(values: Instrument, priceCurrency: string): Partial<EditorValues> {
  return { priceCurrency, followsTicker: { ...values.followsTicker, priceCurrency: false } };
}
