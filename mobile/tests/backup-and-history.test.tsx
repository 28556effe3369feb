import { exampleBackup, exampleClosedEntry, examplePlanEntry } from '@journal/core/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';
import { renderApp } from './support/render-app';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: { pickDirectoryAsync: jest.fn() },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      get exists() {
        return mockFiles.has(uri);
      },
      get size() {
        return mockFiles.get(uri).length;
      },
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const journal = exampleBackup([
  exampleClosedEntry('aapl', '54', '2026-05-17T12:00:00Z'),
  exampleClosedEntry('msft', '48', '2026-04-01T12:00:00Z'),
]);

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

beforeEach(() => mockFiles.clear());

test('Export JSON hands over the journal, and leaves no copy behind', async () => {
  let exported;
  shareAsync.mockImplementation(async (uri) => (exported = mockFiles.get(uri)));
  Directory.pickDirectoryAsync.mockResolvedValue({
    createFile: () => ({ write: (text) => (exported = text) }),
  });
  await renderApp('/settings', { journal });
  await press('Export JSON');

  await waitFor(() =>
    expect(JSON.parse(exported).trades.map(({ ticker }) => ticker)).toEqual(['AAPL', 'MSFT']),
  );
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(mockFiles.size).toBe(0);
});

test('an export that fails says so, and the deletion that offered it does not go ahead', async () => {
  shareAsync.mockRejectedValue(new Error('No space'));
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No space'));
  await renderApp('/settings', { journal });
  await press('Delete all local data');
  await press('Export first');

  await screen.findByText(/^Could not export the journal/);
  expect(screen.queryByText('Delete everything')).toBeNull();
});

test("Import JSON shows what it will add, adds it, and removes the picker's copy", async () => {
  mockFiles.set('cache/picked', exampleBackup([examplePlanEntry('nvda')]));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: 'cache/picked' }],
  });
  await renderApp('/settings', { journal });
  await press('Import JSON');
  expect(await screen.findByTestId('import-added')).toHaveTextContent('1');
  expect(mockFiles.size).toBe(0);

  await press('Import');
  await screen.findByText('Imported 1 trade');
  await press('Plans', 'tab');
  await screen.findByText('NVDA');
});

test("History's dates come from the phone's own picker", async () => {
  await renderApp('/history', { journal });
  await screen.findByText('2 trades');
  await press('Any date');
  await press('From');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(2026, 4, 1, 23, 30)));
  await press('Apply');

  await screen.findByText('From May 1, 2026');
  expect(screen.getByTestId('history-count')).toHaveTextContent('1 trade');
  expect(screen.getByTestId('history-net-USD')).toHaveTextContent('+$200.00');
});

test('acceptance 12: choosing Dark applies it at once, and it is still chosen when the screens start again', async () => {
  const first = await renderApp('/settings', { journal });
  await press('Dark', 'radio');
  expect(Uniwind.currentTheme).toBe('dark');

  first.unmount();
  await renderApp('/settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
