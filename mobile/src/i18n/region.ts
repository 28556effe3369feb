import { localeWithMarks } from '@journal/core';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';

export interface Region {
  /** For `core`'s formats and readers. It may carry the device's own number marks. */
  locale: string;
  timeZone: string;
}

function deviceLocale(): string {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  // A browser has no marks of its own: expo-localization guesses them from the language.
  if (Platform.OS === 'web' || !decimalSeparator) return languageTag;
  return localeWithMarks(languageTag, {
    decimalMark: decimalSeparator,
    groupMark: digitGroupingSeparator ?? '',
  });
}

function deviceRegion(): Region {
  return { locale: deviceLocale(), timeZone: getCalendars()[0]?.timeZone ?? 'UTC' };
}

/** The device's locale and time zone, read again whenever the app returns to the front. */
export const useRegion = create<Region>(deviceRegion);

AppState.addEventListener('change', (state) => {
  if (state === 'active') useRegion.setState(deviceRegion());
});
