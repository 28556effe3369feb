import { activate, markHit, publish } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';
import { currentJournal } from '@/storage/current-journal';
import { preferenceStorage } from '@/storage/preferences';
import { changeSettings } from '@/storage/settings';
import { renderApp } from './support/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const tap = async (element) => {
  const found = await element;
  await act(async () => fireEvent.press(found));
};
const tapButton = (name) => tap(screen.findByRole('button', { name }));
const tapId = (testId) => tap(screen.findByTestId(testId));
const expectText = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

async function type(fields) {
  for (const [testId, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByTestId(testId), text);
}

async function startPlan(fields) {
  await renderApp('/', { journal: backupOf() });
  await tapId('new-plan');
  await type({ ticker: 'aapl', entry: '50', stop: '48', 'target-price-0': '54', ...fields });
}

async function addSecondTarget(weight) {
  await tapId('add-target');
  await type({ 'target-weight-0': '60', 'target-price-1': '58', 'target-weight-1': weight });
}

const openTrade = (script) => renderApp('/trade/t1', { journal: backupOf(script) });

test('acceptance 1: entry 50 and stop 48 size to 50 shares and 100 of risk', async () => {
  await startPlan();
  await expectText('readout-quantity', '50');
  await expectText('readout-risk', '$100.00');
});

test('acceptance 2: weights of 60% and 30% block Save', async () => {
  await startPlan();
  await addSecondTarget('30');
  await tapId('save-plan');
  expect(await screen.findAllByText('Weights must total 100%')).not.toHaveLength(0);
  expect(currentJournal().state.getState().open).toEqual([]);
});

test('acceptance 3: a short with its stop below the entry is not saved', async () => {
  await startPlan({ 'target-price-0': '46' });
  await tap(screen.findByText('Short'));
  await tapId('save-plan');
  expect(await screen.findAllByText("A short's stop must be above the entry")).not.toHaveLength(0);
  expect(currentJournal().state.getState().open).toEqual([]);
});

test('acceptance 4: Activate records the entry, and a 60% target leaves 20, each with a haptic', async () => {
  await openTrade(plannedTrade());
  Haptics.notificationAsync.mockClear();
  await tapButton('Activate');
  await expectText('trade-state', 'Active');
  await expectText('execution', /^Entry50 @ \$50\.00/);
  await tapId('mark-hit-0');
  await expectText('open-quantity', '20');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['success']]);
});

test('acceptance 5: closing at 54 needs a note, and History shows 200 and 2.0R', async () => {
  await openTrade(plannedTrade().run(activate()));
  await tapButton('Close');
  await type({ 'sheet-price': '54' });
  await tapId('sheet-submit');
  expect(await screen.findByText('Add a note saying why you closed')).toBeOnTheScreen();
  await type({ 'sheet-note': 'Reached my level' });
  await tapId('sheet-submit');
  await expectText('trade-state', 'Closed');
  act(() => router.dismissTo('/history'));
  await expectText('trade-row', /AAPL.*\+\$200\.00.*\+2\.0R/);
});

test('acceptance 6: an exit of 25 with 20 open is rejected', async () => {
  await openTrade(plannedTrade().run(activate(), markHit('g1')));
  await tapButton('Partial exit');
  await type({ 'sheet-price': '53', 'sheet-quantity': '25' });
  await tapId('sheet-submit');
  expect(await screen.findByText("You can't exit more than the open quantity of 20")).toBeOnTheScreen();
  expect(currentJournal().view('t1').trade.openQuantity).toBe('20');
});

test('acceptance 12: the dark theme applies at once, and is stored for the next start', async () => {
  await renderApp('/settings', { journal: backupOf() });
  await tap(screen.findByText('Dark'));
  await waitFor(() => expect(Uniwind.currentTheme).toBe('dark'));
  expect(JSON.parse(preferenceStorage().getString('theme'))).toBe('dark');
});

test('a trade goes from the Editor through both targets to its planned R:R', async () => {
  await startPlan();
  await addSecondTarget('40');
  await tapId('save-plan');
  await tapButton('Activate');
  await tapId('mark-hit-0');
  await tapButton('Move stop to breakeven');
  await expectText('trade-exposure', '$0.00');
  await tapId('mark-hit-1');
  await tapId('sheet-submit');
  await expectText('trade-pnl', '+$280.00');
  await expectText('trade-r', '+2.8R');
  await expectText('close-note', 'Target 2 hit');
});

test('Re-size is offered only for an account size that somebody chose', async () => {
  await openTrade(plannedTrade({ accountSize: '25000' }));
  await act(() => currentJournal().sharedValues.set('setting:accountSize', undefined));
  await expectText('trade-quantity', '125 shares');
  expect(screen.queryByText(/your account is now/)).toBeNull();
  await act(() => changeSettings({ accountSize: '10000' }));
  expect(await screen.findByText('Sized on $25,000.00; your account is now $10,000.00')).toBeOnTheScreen();
});

test("a fill takes its time from the platform's picker", async () => {
  const picked = new Date('2026-03-04T14:30:00.000Z');
  await openTrade(plannedTrade().run(activate()));
  await tapId('other-fill-0');
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  await tapId('sheet-time');
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
  await tapId('sheet-submit');
  await expectText('open-quantity', '20');
  expect(currentJournal().view('t1').trade.targets[0].hitAt).toBe(picked.toISOString());
});

test('a public trade that needs a newer app can still be withdrawn', async () => {
  await openTrade(plannedTrade());
  const unknown = { id: 'new', type: 'hedge', updatedAt: '2026-03-05T00:00:00.000Z', needs: 99 };
  await act(async () => {
    await currentJournal().run('t1', publish('epoch'));
    await currentJournal().update(['t1'], (held) => ({
      ...held,
      log: { ...held.log, records: [...held.log.records, unknown] },
    }));
  });
  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  await tapButton('Withdraw');
  await waitFor(() => expect(currentJournal().view('t1').sketch.isPublic).toBe(false));
});
