import { usePreference } from '@/storage/preferences';
import { moneyMasked } from '@/storage/settings';
import { createFormat, type Format } from './format';
import { useRegion } from './region';

export type { Format };

const formats = new Map<string, Format>();

function sharedFormat(locale: string, timeZone: string, masked: boolean): Format {
  const key = `${locale} ${timeZone} ${masked}`;
  if (!formats.has(key)) formats.set(key, createFormat({ locale, timeZone }, masked));
  return formats.get(key)!;
}

/**
 * Formatters bound to the device's locale and to the eye. The object changes with either, so React
 * Compiler never reuses a stale string. `unmasked` is for text that the user chose to reveal.
 */
export function useFormat(options?: { unmasked?: boolean }): Format {
  const locale = useRegion((region) => region.locale);
  const timeZone = useRegion((region) => region.timeZone);
  const masked = usePreference(moneyMasked);
  return sharedFormat(locale, timeZone, masked && !options?.unmasked);
}
