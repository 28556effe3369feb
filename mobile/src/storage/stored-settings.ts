import { type Settings, defaultSettings, isSameJson, settingsSchema } from '@journal/core';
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
function validSettings(fieldOf: (field: string) => unknown): Partial<JournalSettings> {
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

/**
 * For settings that were written whole, as a backup's and release 1's are. One that equals its default is not
 * known to be a choice, unless it is an account size with the time when it was set.
 */
function knownChoices(
  whole: Record<string, unknown>,
  localeCurrency: string | null,
): Partial<JournalSettings> {
  const defaults: Record<string, unknown> = defaultSettings(localeCurrency);
  const isChoice = (field: string): boolean =>
    !isSameJson(whole[field], defaults[field]) ||
    (field === 'accountSize' && Boolean(whole.accountSizeSetAt));
  return validSettings((field) => (isChoice(field) ? whole[field] : undefined));
}

/** Stores settings whose time is unknown, so that they lose to any choice that another device made. */
export function adoptSettings(
  journal: Journal,
  whole: Record<string, unknown>,
  localeCurrency: string | null,
): Promise<void> {
  const chosen = knownChoices(whole, localeCurrency);
  return journal.sharedValues.adopt(settingEntries(chosen, defaultSettings(localeCurrency).currency));
}

/** Makes a journal's settings a backup's. Only where that overrides a choice does it count as a new one. */
export async function replaceSettings(
  journal: Journal,
  restored: Partial<JournalSettings>,
  localeCurrency: string | null,
): Promise<void> {
  await adoptSettings(journal, restored, localeCurrency);
  const shown: Record<string, unknown> = settingsIn(journal, localeCurrency);
  const wanted: Record<string, unknown> = restored;
  const overrides = validSettings((field) =>
    isSameJson(wanted[field], shown[field]) ? undefined : wanted[field],
  );
  await journal.sharedValues.setAll(settingEntries(overrides, restored.currency ?? String(shown.currency)));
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
