import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { fromRoot, ROOT } from '../scripts/lib/shell.mjs';

const eslint = new ESLint({ cwd: ROOT });

async function refusals(code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath: fromRoot('mobile/src/domain/example.tsx') });
  return messages
    .filter(({ ruleId, fatal }) => fatal || ruleId.startsWith('no-restricted'))
    .map(({ message }) => message);
}

test.each([
  ['[2, 1].toSorted()', 'Hermes'],
  ['Object.groupBy([], String)', 'Hermes'],
  ["new Intl.RelativeTimeFormat('en')", 'Hermes'],
  ["new Intl.DateTimeFormat('en', { month: 'long' })", 'time zone'],
  ['new Date().toLocaleDateString()', 'time zone'],
  ["new TextDecoder('utf-16le')", 'UTF-8'],
  ['<Text adjustsFontSizeToFit />', 'OneLineText'],
  ['<TextInput inputMode="decimal" />', 'submit key'],
  ["import { Pressable } from 'react-native'", 'double tap'],
  ["import { Alert } from 'react-native'", 'confirm()'],
])('lint refuses what would fail only on a phone or only in a browser: %s', async (code, reason) => {
  expect(await refusals(code)).toEqual([expect.stringContaining(reason)]);
});

test('lint lets the safe forms pass', async () => {
  expect(await refusals("new Intl.DateTimeFormat('en', { timeZone: 'UTC' }); new TextDecoder()")).toEqual([]);
});
