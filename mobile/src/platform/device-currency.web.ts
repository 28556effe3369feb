import { getLocales } from 'expo-localization';

const EURO_REGIONS = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(' ');
// Each of these codes starts with its region's.
const NATIONAL_CURRENCIES = (
  'AED ARS AUD BDT BRL CAD CHF CLP CNY COP CZK DKK EGP GBP HKD HUF IDR ILS INR ISK JPY KES KRW KWD MAD MXN ' +
  'MYR NGN NOK NZD PEN PHP PKR PLN QAR RON RSD RUB SAR SEK SGD THB TRY TWD UAH USD VND ZAR'
).split(' ');

/** Browsers tell the locale's region but not its currency. */
export function deviceCurrency(): string | null {
  const { region } = new Intl.Locale(getLocales()[0].languageTag).maximize();
  if (!region) return null;
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return NATIONAL_CURRENCIES.find((code) => code.startsWith(region)) ?? null;
}
