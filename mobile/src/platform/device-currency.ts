import { getLocales } from 'expo-localization';

export function deviceCurrency(): string | null {
  return getLocales()[0].currencyCode;
}
