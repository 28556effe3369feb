import { expect, it } from 'vitest';
import { TradeScript, plannedTrade } from '../testing';
import { activate, foldTrade } from '../trade';
import { tickerProblem } from './ticker';

const DISGUISED = [
  ['a direction override', '\u202eLPAA', 'LPAA'],
  ['a direction isolate', '\u2067AAPL\u2069', 'AAPL'],
  ['a zero-width space', 'AA\u200bPL', 'AAPL'],
  ['a soft hyphen', 'AA\u00adPL', 'AAPL'],
  ['stacked marks', 'X\u0336\u0354\u0359YZ', 'XYZ'],
  ['nothing but a blank letter', '\u3164', '?'],
];

it.each(['brk.b', 'BTC-USD', '7203.T', 'M&M', '^GSPC', 'トヨタ', '삼성전자', 'mu\u0308v2'])(
  'takes the ticker %s',
  (typed) => expect(tickerProblem(typed)).toBeNull(),
);

it.each(DISGUISED)('refuses to save a ticker with %s', (_, ticker) => {
  expect(() => plannedTrade({ ticker })).toThrow('tickerHidden');
});

it.each(DISGUISED)(
  'opens and trades a stored ticker with %s, and shows it harmlessly',
  (_, stored, shown) => {
    const log = JSON.parse(JSON.stringify(plannedTrade().log).replace('AAPL', stored));
    expect(foldTrade(log).ticker).toBe(shown);
    const { trade } = new TradeScript(log, 'later', '2026-03-03T12:00:00Z').run(activate());
    expect(trade).toMatchObject({ ticker: shown, state: 'active' });
  },
);
