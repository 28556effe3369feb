import { msg } from '@lingui/core/macro';

export const THEME_NAMES = { system: msg`System`, light: msg`Light`, dark: msg`Dark` };
