import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

export interface Region {
  locale: string;
  timeZone: string;
}

function deviceRegion(): Region {
  return { locale: getLocales()[0]?.languageTag ?? 'en-US', timeZone: getCalendars()[0]?.timeZone ?? 'UTC' };
}

/** The device's locale and time zone, read again whenever the app returns to the front. */
export const useRegion = create<Region>(deviceRegion);

AppState.addEventListener('change', (state) => {
  if (state === 'active') useRegion.setState(deviceRegion());
});
