// The server here is a stand-in that gives fixed points. The real one is driven by e2e/charts.e2e.ts.
import { activate } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { chosenServer } from '@/api/server';
import { currentJournal } from '@/storage/current-journal';
import { renderApp } from './support/render-app';

const points = [9, 10].map((day) => ({ t: Date.UTC(2026, 2, day), close: 45 + day }));
axios.defaults.adapter = async () => {
  if (!onlineManager.isOnline()) throw new Error('Network Error');
  return { status: 200, headers: {}, data: { points: [{ t: 'from a newer server' }, ...points] } };
};

const choose = async (name) => {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
};

test('acceptance 8: offline, a cached chart shows with its date, and editing works', async () => {
  await renderApp('/trade/t1', { journal: backupOf(plannedTrade().run(activate())) });
  await screen.findByText('Load prices from a file');
  await act(async () => chosenServer.set('https://journal.test'));
  fireEvent(await screen.findByTestId('price-chart'), 'layout', { nativeEvent: { layout: { width: 700 } } });
  await screen.findByText('T1 54.00');

  await act(async () => onlineManager.setOnline(false));
  await choose('365 days');
  await screen.findByText('Last close 55, as of Mar 10, 2026');

  fireEvent.changeText(screen.getByTestId('trade-stop'), '51');
  const save = await screen.findByRole('button', { name: 'Save changes' });
  await act(async () => fireEvent.press(save));
  expect(currentJournal().view('t1').trade.stop).toBe('51');
});
