import { themeSchema } from '@journal/core';
import { exampleBackup, exampleClosedEntry, examplePlanEntry } from '@journal/core/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { saveDocuments } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';
import { definePreference } from '@/storage/preferences';
import { renderApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const journal = exampleBackup([
  exampleClosedEntry('aapl', '54', '2026-05-17T12:00:00Z'),
  exampleClosedEntry('msft', '48', '2026-04-01T12:00:00Z'),
]);

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

function watchSaving() {
  const saved = { text: null };
  shareAsync.mockImplementation(async (uri) => (saved.text = await new File(uri).text()));
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    saved.text = await new File(sourceUris[0]).text();
    return [{ error: null }];
  });
  return saved;
}

function offerFile(name, text) {
  const copy = new File(Paths.cache, name);
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
}

test('Export JSON hands over the journal, and leaves no copy behind', async () => {
  const saved = watchSaving();
  await renderApp('/settings', { journal });
  await press('Export JSON');

  await waitFor(() =>
    expect(JSON.parse(saved.text).trades.map(({ ticker }) => ticker)).toEqual(['AAPL', 'MSFT']),
  );
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(Paths.cache.list()).toEqual([]);
});

test('an export that fails says so, and the deletion that offered it does not go ahead', async () => {
  shareAsync.mockRejectedValue(new Error('No space'));
  saveDocuments.mockRejectedValue(new Error('No space'));
  await renderApp('/settings', { journal });
  await press('Delete all local data');
  await press('Export first');

  await screen.findByText(/^Could not export the journal/);
  expect(screen.queryByText('Delete everything')).toBeNull();
});

test("Import shows what a backup will add, adds it, and removes the picker's copy", async () => {
  offerFile('backup.json', exampleBackup([examplePlanEntry('nvda')]));
  await renderApp('/settings', { journal });
  await press(/^Import trades/);
  expect(await screen.findByTestId('import-added')).toHaveTextContent('1');
  expect(Paths.cache.list()).toEqual([]);

  await press('Import');
  await screen.findByText('Imported 1 trade');
  await press('Plans', 'tab');
  await screen.findByText('NVDA');
});

test('a table of fills comes in through the picker, and goes out again as CSV', async () => {
  offerFile(
    'fills.csv',
    'Date,Ticker,Side,Qty,Price,Fee\n2026-03-02,KILN,Buy,50,50,1\n2026-03-09,KILN,Sell,50,54,1\n',
  );
  const saved = watchSaving();
  await renderApp('/settings', { journal: exampleBackup([]) });
  await press(/^Import trades/);
  expect(await screen.findByTestId('import-pnl-USD')).toHaveTextContent('+$198.00');
  await press('Import');
  await screen.findByText('Imported 1 trade');

  await press('History', 'tab');
  await screen.findByText('KILN');
  await press('More actions');
  await press('Export these trades', 'menuitem');
  await waitFor(() => expect(saved.text).toMatch(/\r\nKILN,stock,long,closed,.*,50,50,50,54,,2,0,198,,USD,/));
  expect(Paths.cache.list()).toEqual([]);
});

test("History's dates come from the phone's own picker", async () => {
  await renderApp('/history', { journal });
  await screen.findByText('2 closed');
  await press('Any date');
  await press('From');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(2026, 4, 1, 23, 30)));
  await press('Apply');

  await screen.findByText('From May 1, 2026');
  expect(screen.getByTestId('history-count')).toHaveTextContent('1 closed');
  expect(screen.getByTestId('history-net-USD')).toHaveTextContent('+$200.00');
});

test('acceptance 12: choosing Dark applies it at once, and it is still chosen when the screens start again', async () => {
  const first = await renderApp('/settings', { journal });
  await press('Dark', 'radio');
  expect(Uniwind.currentTheme).toBe('dark');

  first.unmount();
  // The screens alone would find it in memory. A new launch has only what was stored.
  expect(definePreference('theme', themeSchema, 'system').get()).toBe('dark');
  await renderApp('/settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
