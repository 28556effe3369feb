import { closedResults, dashboardFigures, formatMoney, readBackup } from '@journal/core';
import { generateJournal } from '@journal/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from './support/render-app';

const now = '2026-06-15T12:00:00Z';
const journal = generateJournal({ closed: 12, active: 1, setups: 2, tags: 3, now });

test('the Dashboard draws the journal, and explains a figure', async () => {
  const results = closedResults(readBackup(journal).trades);
  const { realizedPnl } = dashboardFigures(results, { period: 'all', now, currency: 'USD' });
  const total = formatMoney(realizedPnl, 'USD', 'en-US', { signed: true });
  await renderApp('/dashboard', { journal });
  expect(await screen.findByTestId('figure-realizedPnl')).toHaveTextContent(total);
  expect(screen.getByTestId('curve-line').props.d.split('L')).toHaveLength(26);

  fireEvent.press(screen.getByTestId('figure-realizedPnl'));
  expect(await screen.findByTestId('explain-value')).toHaveTextContent(total);
  expect((await screen.findAllByTestId('trade-row')).length).toBeGreaterThan(0);
});

test('every section draws, and a finger reads the curve', async () => {
  await renderApp('/dashboard', { journal });
  await screen.findByTestId('curve-touch');
  act(() => fireGestureHandler(getByGestureTestId('curve-touch'), [{ x: 200 }]));
  expect(screen.getByTestId('curve-readout')).toBeOnTheScreen();

  const cards = {
    setups: 'breakdown-tag',
    execution: 'execution-cost',
    calendar: 'calendar',
    details: 'r-histogram',
  };
  for (const [section, card] of Object.entries(cards)) {
    fireEvent.press(screen.getByTestId(`section-${section}`));
    expect(await screen.findByTestId(card)).toBeOnTheScreen();
  }
});
