import { closedResults, dashboardFigures, formatMoney, readBackup } from '@journal/core';
import { generateJournal } from '@journal/core/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/render-app';

const now = '2026-06-15T12:00:00Z';
const journal = generateJournal({ closed: 12, active: 1, now });

test('the Dashboard draws the journal, and explains a figure', async () => {
  const results = closedResults(readBackup(journal).trades);
  const { realizedPnl } = dashboardFigures(results, { period: 'all', now, currency: 'USD' });
  const total = formatMoney(realizedPnl, 'USD', 'en-US', { signed: true });
  await renderApp('/dashboard', { journal });
  expect(await screen.findByTestId('figure-realizedPnl')).toHaveTextContent(total);
  expect(await screen.findByTestId('calendar')).toBeOnTheScreen();

  expect(screen.getByTestId('curve-line').props.d.split('L')).toHaveLength(13);

  fireEvent.press(screen.getByTestId('figure-realizedPnl'));
  expect(await screen.findByTestId('explain-value')).toHaveTextContent(total);
  expect((await screen.findAllByTestId('trade-row')).length).toBeGreaterThan(0);
});
