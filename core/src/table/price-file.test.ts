import { describe, expect, it } from 'vitest';
import { readPriceFile } from './price-file';

const now = Date.parse('2026-06-01');
const read = (text, options = {}) =>
  readPriceFile(text, { now, ...options }).points.map(
    ({ t, close }) => `${new Date(t).toISOString().slice(0, 10)},${close}`,
  );
const CLEAN = ['2024-03-12,1234.5', '2024-03-13,1240'];

describe('a download', () => {
  it.each([
    'Date,Open,Close,Adj Close\n2024-03-12,1,1234.500000,9\n2024-03-13,1,1240,9\n',
    'Date, Close/Last, Volume\n03/13/2024, $1240, 5\n03/12/2024, $1234.50, 5',
    'Prices, daily\n\nUnix,Date,Close\n1,2024-03-12,1234.5\n\n,,\n2,2024-03-13,1240\nDownloaded on Friday',
    'timeOpen;timeClose;close\r\n"2024-03-12T00:00:00.000Z";"x";1234.5\r\n"2024-03-13T00:00:00.000Z";"x";1240\r\n',
    '\ufeffsep=;\nDATE;PRICE\n12.03.2024;1.234,50 €\n13.03.2024;1.240 €',
    'close\tdate\r1 234,5\t12/03/24\r1 240\t13/03/24',
    '"Date","Price"\n"Mar 12, 2024","1,234.50"\n"Wednesday, March 13, 2024","1,240"',
    'Date,Close\n12-Mar-24,1.2345E+03\n13 March 2024,1240 USD\nTotal,2474.5',
    'Date,Close\n2024-03-11T20:00:00-04:00,1234.5\n2024-03-13 00:00:00+09:00,1240',
    'time,close\n1710201600,1234.5\n1710288000000,1240',
    '<DATE>,<CLOSE>\n20240312,1234.5\n45364,1240\n45364,1240',
  ])('reads as the clean file, case %#', (text) => expect(read(text)).toEqual(CLEAN));

  it('skips and counts blank, null and zero closes', () => {
    const text = 'Date,Close\n2024-03-08,\n2024-03-09,null\n2024-03-10,0.00\n2024-03-11,N/A\n2024-03-12,5';
    expect(readPriceFile(text, { now })).toMatchObject({ points: [{ close: 5 }], skipped: 4 });
  });

  it('settles a lone mark from the other columns, or from a flag', () => {
    expect(read('Date;Open;Close\n2024-03-12;1,25;1,250')).toEqual(['2024-03-12,1.25']);
    expect(read('Date,Close\n2024-03-12,1.250')).toEqual(['2024-03-12,1.25']);
    expect(read('Date;Close\n2024-03-12;1.250', { decimalMark: ',' })).toEqual(['2024-03-12,1250']);
    expect(read('Date,Close\n01/02/2024,5', { dateOrder: 'dmy' })).toEqual(['2024-02-01,5']);
  });

  it.each([
    ['Name,Value\na,1', 'no header with a Date column'],
    ['Date,Close\n', 'no closes'],
    ['Date,Close\n01/02/2024,5', 'Line 2: "01/02/2024" is ambiguous'],
    ['Date,Close\n13/02/2024,5\n02/14/2024,5', 'Line 2: "13/02/2024" has the day first, but line 3'],
    ['Date,Close\n20-06-15,5\n20-06-16,5', 'Write the years in full'],
    ['Date;Close\n2024-03-12;1.250', 'Line 2: "1.250" is ambiguous'],
    ['Title\nDate,Close\n\n2024-02-30,5', 'Line 4: "2024-02-30" is not a date'],
    ['Date,Close\n2204-03-12,5', 'is in the future'],
    ['Date,Note,Close\n2024-03-12,"a\nb",5\n2024-03-13,c,12abc', 'Line 4: "12abc" is not a price'],
    ['Date,Close\n2024-03-12,-5', 'is not a price'],
    ['Date,Close\n2024-03-12,1,234.5', 'Line 2: has more cells'],
    ['Date,Close,Volume\n2024-03-12,1234.5,9\n2024-03-13,12', 'Line 3: stops after 2 of 3 cells'],
    ['Date,Close\n2024-03-12,"5\n2024-03-13,6', 'Line 2: a quotation mark'],
    ['Date,Close\n2024-03-12 10:00,5\n2024-03-12 11:00,6', 'already has another close, on line 2'],
  ])('is refused with its cause, case %#', (text, cause) => expect(() => read(text)).toThrow(cause));
});
