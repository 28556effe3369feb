import { bareName } from '../../table/rows';
import { actionOf } from './words';

// For each thing that a column may hold, the names that it goes by, the likeliest first.
const NAMES = {
  ticker:
    'ticker symbol tickersymbol stock instrument pair market asset coin security product isin wertpapier symbole símbolo titre',
  side: 'side action buysell direction longshort bs transactiontype type activity transaction position richtung typ sens tipo',
  date: 'entrydate dateopened opendate opened datein buydate dateacquired datetime tradedate date transactiondate executiontime filledtime timestamp datum fecha data',
  time: 'entrytime opentime timein time tradetime uhrzeit zeit heure hora',
  quantity:
    'filledqty filledquantity executedqty quantity qty shares units size noofshares numberofshares filled positionsize volume anzahl stück menge quantité cantidad',
  price:
    'entryprice entry avgentry averageentry openprice buyprice pricein fillprice filledavgprice avgfillprice avgprice averageprice tradeprice pricepershare price unitprice einstieg kurs preis prix cours precio',
  exitDate: 'exitdate dateclosed closedate closed dateout selldate datesold',
  exitTime: 'exittime closetime timeout',
  exitPrice: 'exitprice exit avgexit averageexit closeprice sellprice priceout ausstieg',
  fee: 'fees fee commission commissions comm feescomm commissionsfees charges costs gebühren frais comisión',
  amount: 'netamount netcash totalamount total amount value betrag montant importe',
  pnl: 'netpl netpnl pl pnl realizedpl realizedpnl profitloss gainloss profit',
  status: 'status orderstatus',
  currency: 'currency ccy währung devise moneda',
  account: 'account accountnumber accountid portfolio konto',
  stop: 'stop stoploss initialstop stopprice sl',
  target: 'target takeprofit targetprice profittarget tp',
  setup: 'setup strategy playbook',
  tags: 'tags tag labels',
  notes: 'notes note comment comments notizen',
  review: 'review',
  exitQuantity: 'exitquantity exitqty',
  income: 'income dividends',
  priceCurrency: 'pricecurrency',
  rate: 'entryrate ratetoaccount',
  exitRate: 'exitrate',
  assetClass: 'assetclass assettype instrumenttype securitytype',
  journalId: 'journalid',
};

export type Field = keyof typeof NAMES;

export const FIELDS = Object.keys(NAMES) as Field[];

/** What each column holds, in the file's order. Only fees may take several columns, which are added. */
export type Mapping = (Field | null)[];

export function guessMapping(headings: readonly string[], sample: readonly (readonly string[])[]): Mapping {
  // "P&L %" is no amount.
  const names = headings.map((heading) => (heading.includes('%') ? '' : bareName(heading)));
  const mapping: Mapping = names.map(() => null);
  // "Type" may as well be the order's type or the account's.
  const holdsSides = (at: number) =>
    sample.length === 0 || sample.some((cells) => actionOf(cells[at] ?? '') !== undefined);
  for (const field of FIELDS) {
    const places = NAMES[field]
      .split(' ')
      .map((name) => names.indexOf(name))
      .filter((at) => at >= 0 && mapping[at] === null && (field !== 'side' || holdsSides(at)));
    for (const at of field === 'fee' ? places : places.slice(0, 1)) mapping[at] = field;
  }
  const standIn = (field: Field, missing: Field) => {
    if (!mapping.includes(missing) && mapping.includes(field)) mapping[mapping.indexOf(field)] = missing;
  };
  standIn('time', 'date');
  standIn('exitTime', 'exitDate');
  if (names[mapping.indexOf('amount')] === 'amount') standIn('amount', 'quantity');
  return mapping;
}

/** Gives a column a field, which it takes from any other column. */
export function withField(mapping: Mapping, column: number, field: Field | null): Mapping {
  return mapping.map((held, at) => (at === column ? field : held === field && field !== 'fee' ? null : held));
}

export const isRoundTrips = (mapping: Mapping): boolean => mapping.includes('exitPrice');

/** What a table must have before it can be read. */
export function missingFields(mapping: Mapping): Field[] {
  const needed: Field[] = ['ticker', 'date', 'quantity'];
  if (isRoundTrips(mapping) || !mapping.includes('amount')) needed.push('price');
  if (mapping.includes('exitDate')) needed.push('exitPrice');
  return needed.filter((field) => !mapping.includes(field));
}
