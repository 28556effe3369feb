import { type Settings, defaultSettings, settingsSchema } from '@journal/core';
import type { Journal } from './journal';

/** All but the theme, which belongs to the device. */
export type JournalSettings = Omit<Settings, 'theme'>;

const FIELDS = Object.keys(settingsSchema.shape).filter(
  (field) => field !== 'theme',
) as (keyof JournalSettings)[];
const keyOf = (field: string): string => `setting:${field}`;

/**
 * The currency that was showing when the account size was typed. Where nobody chose a currency it stands in,
 * so that a device with another locale does not read 25,000 euros as dollars. A chosen one always beats it.
 */
const ASSUMED_CURRENCY = keyOf('assumedCurrency');

export const SETTING_KEYS = [...FIELDS.map(keyOf), ASSUMED_CURRENCY];

/** The fields of anything that hold a valid setting. One that does not is left out, and the rest stand. */
export function validSettings(fieldOf: (field: string) => unknown): Partial<JournalSettings> {
  return Object.fromEntries(
    FIELDS.flatMap((field) => {
      const stored = fieldOf(field);
      const reading = stored === undefined ? null : settingsSchema.shape[field].safeParse(stored);
      return reading?.success ? [[field, reading.data]] : [];
    }),
  );
}

/** Only what somebody chose. A default is never stored, so it can never beat a choice made on another device. */
export function chosenSettingsOf({ sharedValues: values }: Journal): Partial<JournalSettings> {
  const assumed = settingsSchema.shape.currency.safeParse(values.get(ASSUMED_CURRENCY)).data;
  return { ...(assumed && { currency: assumed }), ...validSettings((field) => values.get(keyOf(field))) };
}

export function settingsIn(journal: Journal | undefined, localeCurrency: string | null): Settings {
  return { ...defaultSettings(localeCurrency), ...(journal && chosenSettingsOf(journal)) };
}

/** The journal values that record a choice, made while `shownCurrency` was the account's. */
export function settingEntries(
  change: Partial<JournalSettings>,
  shownCurrency: string,
): Record<string, unknown> {
  const entries = FIELDS.filter((field) => change[field] !== undefined).map((field) => [
    keyOf(field),
    change[field],
  ]);
  if (change.accountSize !== undefined) entries.push([ASSUMED_CURRENCY, change.currency ?? shownCurrency]);
  return Object.fromEntries(entries);
}
