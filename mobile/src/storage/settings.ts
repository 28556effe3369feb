import { type Settings, defaultSettings, settingsSchema } from '@journal/core';
import { z } from 'zod';
import { deviceCurrency } from '@/platform/device-currency';
import { definePreference, usePreference } from './preferences';

export const settings = definePreference('settings', settingsSchema, defaultSettings(deviceCurrency()));

/** The eye: hides money on every screen. */
export const moneyMasked = definePreference('money-masked', z.boolean(), false);

export function useSettings(): Settings {
  return usePreference(settings);
}

/** Throws, and changes nothing, if the change cannot be stored. */
export function changeSettings(change: Partial<Settings>): void {
  settings.set({ ...settings.get(), ...change });
}
