import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { BROKER_FILES } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { readTable, resultOf } from '../testing/read-table';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NUMBER = /^[-+($]*[\d,]+(\.\d+)?\)?$/;
const pad = (number) => String(number).padStart(2, '0');

/** The file with each cell rewritten, as a spreadsheet saves it. */
const resaved = (text, rewrite, delimiter = ',') =>
  Papa.unparse(
    Papa.parse(text, { delimiter: ',' }).data.map((cells) => cells.map(rewrite)),
    { delimiter },
  );

const withDates = (write) => (text) =>
  resaved(text, (cell) =>
    cell.replace(/^(\d{4})-(\d\d)-(\d\d)|^(\d\d?)\/(\d\d?)\/(?:20)?(\d\d)\b/, (_, ...parts) =>
      parts[0] ? write(parts[0], +parts[1], +parts[2]) : write(`20${parts[5]}`, +parts[3], +parts[4]),
    ),
  );

const commaDecimal = (cell) =>
  NUMBER.test(cell) ? cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')) : cell;

const FORMS = {
  semicolons: (text) => resaved(text, String, ';'),
  tabs: (text) => resaved(text, String, '\t'),
  'semicolons and decimal commas': (text) => resaved(text, commaDecimal, ';'),
  'quoted decimal commas': (text) => resaved(text, commaDecimal),
  'a byte order mark and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'a title': (text) => `My trades, as exported\n\n${text}`,
  'empty rows': (text) => resaved(text, String).replaceAll('\r\n', '\r\n,,,\r\n\r\n'),
  capitals: (text) => text.toUpperCase(),
  'small letters': (text) => text.toLowerCase(),
  'spaces around cells': (text) => resaved(text, (cell) => ` ${cell} `),
  'ISO dates': withDates((year, month, day) => `${year}-${pad(month)}-${pad(day)}`),
  'day-first dates': withDates((year, month, day) => `${pad(day)}/${pad(month)}/${year}`),
  'dotted dates': withDates((year, month, day) => `${day}.${month}.${year}`),
  'named months': withDates((year, month, day) => `${day}-${MONTHS[month - 1]}-${year.slice(2)}`),
  'times with no seconds': (text) => text.replace(/(\d\d:\d\d):\d\d(\.\d+)?/g, '$1'),
};

const BROKERS = Object.entries(BROKER_FILES).filter(([name]) => name !== 'spreadsheet');
const tradesIn = (text) =>
  readTable(text).trades.map((trade) => `${resultOf(trade)} ${trade.createdAt.slice(0, 16)}`);

describe.each(BROKERS)('%s saved again', (_, original) => {
  it.each(Object.entries(FORMS))(
    'with %s gives the same trades, and adds nothing to the first import',
    (_, save) => {
      expect(tradesIn(save(original))).toEqual(tradesIn(original));
      const journal = new ImportingJournal();
      journal.import(original);
      expect(journal.import(save(original)).changes.map(({ kind }) => kind)).toEqual([]);
    },
  );
});
