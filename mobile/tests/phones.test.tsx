// What a phone does differently from a browser. docs/phones.md names the source behind each test.
import '../src/global.css';
import { activate } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { saveDocuments } from '@react-native-documents/picker';
import axios from 'axios';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Uniwind } from 'uniwind';
import { AmountField, AppFrame, Button, DateField, OneLineText, Sheet } from '@/components';
import { createFormat } from '@/i18n/format';
import { files } from '@/platform/files';
import { currentJournal } from '@/storage/current-journal';
import { preferenceStorage } from '@/storage/preferences';
import { renderApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' }]),
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

axios.defaults.adapter = jest.fn(() => Promise.reject(new Error('There is no server here')));

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// The frame draws nothing until it knows the insets.
const Frame = ({ children }) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <AppFrame>{children}</AppFrame>
  </SafeAreaInsetsContext>
);
async function renderKit(parts) {
  render(parts, { wrapper: Frame });
  // Android's icons load their font.
  await act(async () => {});
}
const touch = (timestamp, pageX = 100) => ({ nativeEvent: { pageX, pageY: 300, timestamp } });

function setRegion(languageTag, decimalSeparator, digitGroupingSeparator) {
  getLocales.mockReturnValue([{ languageTag, decimalSeparator, digitGroupingSeparator }]);
  act(() => appStateListeners.forEach((listener) => listener('active')));
}

test('text that shrinks to fit has no fixed line height, which iOS could never shrink', async () => {
  await renderKit(<OneLineText style={{ lineHeight: 21 }}>1,234.50</OneLineText>);
  const text = screen.getByText('1,234.50');
  expect(text).toHaveProp('adjustsFontSizeToFit', true);
  expect(text).toHaveStyle({ lineHeight: undefined });
});

test('with English (UK) and a comma region, the decimal key makes 2,345 a fraction', async () => {
  await renderApp('/editor', { journal: backupOf() });
  setRegion('en-GB', ',', '.');
  for (const [field, text] of Object.entries({ entry: '2,345', stop: '2,245' }))
    fireEvent.changeText(await screen.findByTestId(field), text);
  await waitFor(() => expect(screen.getByTestId('readout-quantity')).toHaveTextContent('1.000'));
  setRegion('en-US', '.', ',');
});

test('a bare day is the same day in every time zone, and an instant follows the zone', () => {
  const west = createFormat({ locale: 'en-US', timeZone: 'America/Los_Angeles' }, false);
  expect(west.monthYear('2026-05-01')).toBe('May 2026');
  expect(west.date('2026-05-01T00:00:00Z')).toBe('Apr 30, 2026');
  expect(createFormat({ locale: 'en-US', timeZone: 'Pacific/Auckland' }, false).date('2026-05-31')).toBe(
    'May 31, 2026',
  );
});

test('the picker gets a day at noon, which a flight leaves on that day, and never limits that cross', async () => {
  await renderKit(
    <DateField label="From" value="2026-05-01" min="2026-06-01" max="2026-05-20" onChange={() => {}} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker).toMatchObject({
    value: new Date(2026, 4, 1, 12),
    minimumDate: undefined,
    maximumDate: new Date(2026, 4, 20, 12),
  });
});

describe('a saved file', () => {
  const isAndroid = Platform.OS === 'android';
  const save = () => files.save({ name: 'trades.csv', type: 'csv', chunks: ['a,b\n', '1,é\n'] });

  test('goes whole through “Save as” on Android and the share sheet on iOS, and leaves no copy', async () => {
    let handed;
    const take = async (uri) => (handed = { file: new File(uri), text: await new File(uri).text() });
    shareAsync.mockImplementationOnce(take);
    saveDocuments.mockImplementationOnce(async ({ sourceUris }) => [await take(sourceUris[0])]);

    expect(await save()).toBe(isAndroid ? 'saved' : 'handedOver');
    expect(handed.text).toBe('a,b\n1,é\n');
    expect(handed.file.exists).toBe(false);
    expect(isAndroid ? shareAsync : saveDocuments).not.toHaveBeenCalled();
  });

  if (isAndroid) {
    test('is not called saved when the dialog is cancelled or the copy fails', async () => {
      saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
      expect(await save()).toBe('cancelled');
      saveDocuments.mockResolvedValueOnce([{ error: 'No data was copied to the destination file' }]);
      await expect(save()).rejects.toThrow('No data was copied');
    });
  }
});

test('a release build refuses an http:// server, which its system would block', async () => {
  await renderApp('/sign-in', { journal: backupOf() });
  fireEvent.changeText(await screen.findByTestId('server-address'), 'http://192.168.1.20:8080');
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Connect' })));
  development.restore();
  expect(await screen.findByText(/^Use an https:\/\/ address/)).toBeOnTheScreen();
  expect(axios.defaults.adapter).not.toHaveBeenCalled();
});

test('a sheet on its way out takes no more taps', async () => {
  const submit = jest.fn();
  const sheet = (open) => (
    <Sheet open={open} title="Scale in" onClose={() => {}}>
      <Button label="Add" onPress={submit} />
    </Sheet>
  );
  await renderKit(sheet(true));
  fireEvent.press(screen.getByText('Add'));
  screen.rerender(sheet(false));
  fireEvent.press(screen.getByText('Add'));
  expect(submit).toHaveBeenCalledTimes(1);
});

test('a number pad names its submit key, without which an iPhone shows none', async () => {
  await renderKit(<AmountField label="Account size" value="" onChangeText={() => {}} />);
  expect(screen.getByLabelText('Account size')).toHaveProp('returnKeyType', 'done');
});

test('the second half of a double tap is ignored, but not a later tap, one elsewhere or a stepper’s', async () => {
  const pressed = [];
  const press = (label, event) => fireEvent.press(screen.getByText(label), event);
  await renderKit(
    ['First', 'Second', 'Step'].map((label) => (
      <Button key={label} label={label} repeats={label === 'Step'} onPress={() => pressed.push(label)} />
    )),
  );
  press('First', touch(1000));
  press('Second', touch(1200, 110));
  expect(pressed).toEqual(['First']);

  press('Second', touch(1500));
  press('First', touch(1600, 200));
  press('Step', touch(3000));
  press('Step', touch(3100));
  expect(pressed).toEqual(['First', 'Second', 'First', 'Step', 'Step']);
});

test('the menu opens, runs its item and closes', async () => {
  await renderApp('/trade/t1', { journal: backupOf(plannedTrade().run(activate())) });
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByRole('menuitem', { name: /^Delete/ }));
  expect(screen.queryByRole('menuitem')).toBeNull();
  fireEvent.press(await screen.findByRole('button', { name: /^Delete/ }));
  await waitFor(() => expect(currentJournal().view('t1').status).toBe('missing'));
});

test('acceptance 12: Dark applies at once, and is in the device’s storage for the next start', async () => {
  await renderApp('/settings', { journal: backupOf() });
  const dark = await screen.findByRole('radio', { name: 'Dark' });
  await act(async () => fireEvent.press(dark));
  expect(Uniwind.currentTheme).toBe('dark');
  expect(preferenceStorage().getString('theme')).toBe('"dark"');
});
