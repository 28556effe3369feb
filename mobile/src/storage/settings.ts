import { type Settings, themeSchema } from '@journal/core';
import { z } from 'zod';
import { deviceCurrency } from '@/platform/device-currency';
import { currentJournal } from './current-journal';
import type { Journal } from './journal';
import { watchJournalValue } from './journal-preferences';
import { type Watchable, definePreference, usePreference } from './preferences';
import {
  SETTING_KEYS,
  chosenSettingsOf,
  replaceSettings,
  settingEntries,
  settingsIn,
} from './stored-settings';

export { chosenSettingsOf };

export const theme = definePreference('theme', themeSchema, 'system');

/** The eye: hides money on every screen. */
export const moneyMasked = definePreference('money-masked', z.boolean(), false);

/** The journal's values must have been read. */
export function settingsOf(journal: Journal | undefined): Settings {
  return { ...settingsIn(journal, deviceCurrency()), theme: theme.get() };
}

const watched = watchJournalValue(
  (journal) => [theme.get(), ...SETTING_KEYS.map((key) => journal?.sharedValues.get(key))],
  settingsOf,
);

/** The open journal's settings, with the device's theme. */
export const settings: Watchable<Settings> = {
  get: watched.get,
  subscribe(listener) {
    const stops = [watched.subscribe(listener), theme.subscribe(() => listener(watched.get()))];
    return () => stops.forEach((stop) => stop());
  },
};

export function useSettings(): Settings {
  return usePreference(settings);
}

/** False while the account size is a default that nobody chose. */
export function isAccountSizeChosen(): boolean {
  return chosenSettingsOf(currentJournal()).accountSize !== undefined;
}

/** Pass only what the user chose: each field given counts as a choice, on every device. Rejects if it cannot store. */
export async function changeSettings({ theme: chosenTheme, ...change }: Partial<Settings>): Promise<void> {
  if (chosenTheme) theme.set(chosenTheme);
  const stamp = change.accountSize !== undefined && { accountSizeSetAt: new Date().toISOString() };
  await currentJournal().sharedValues.setAll(
    settingEntries({ ...stamp, ...change }, settings.get().currency),
  );
}

/** For a backup's settings, which may be old, or defaults that nobody chose. Rejects if it cannot store. */
export async function restoreSettings({ theme: chosenTheme, ...restored }: Partial<Settings>): Promise<void> {
  if (chosenTheme) theme.set(chosenTheme);
  await replaceSettings(currentJournal(), restored, deviceCurrency());
}
