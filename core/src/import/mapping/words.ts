import { asKeyword } from '../../table/rows';
import type { LeftOutReason } from '../movement';
import { firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';

const ACTIONS: [RegExp, ledger.Action][] = [
  [/cover|buy to close|close short/i, ledger.BUY_TO_COVER],
  [/sell to close|close long/i, { side: 'sell', effect: 'closes' }],
  [/^(?:sell[ _-]?|open )?short(?![ -]term)|^ss$|sell to open|leerverkauf/i, ledger.SELL_SHORT],
  [/\b(?:sell|sold|sale|sld|verkauf|vente|venta|vendita|verkoop)\b|^s$/i, ledger.SELL],
  [
    /\b(?:buy|bought|bot|purchase|kauf|achat|compra|acquisto|koop)\b|^(?:open )?long(?![ -]term)|^[bl]$|^reinvest(?:ment| shares)/i,
    ledger.BUY,
  ],
  [/split/i, ledger.SPLIT],
  [/withh|dividend tax/i, ledger.TAX],
  [/divid|^income$/i, ledger.DIVIDEND],
  [/transfer|merger|spin|deposit|withdraw|send|receive/i, { shares: 'other' }],
];

const OTHER_INSTRUMENTS: [RegExp, LeftOutReason][] = [
  [/\bopt(?:ions?)?\b|^(?:call|put)s?$/i, 'option'],
  [/\bfut(?:ures?)?\b|warrant|perpetual/i, 'otherInstrument'],
  [/^(?:forex|fx)$/i, 'currencyConversion'],
  [/^bonds?$/i, 'bond'],
];

/** Why a row is left out whose Asset class column has this word. */
export const otherInstrumentOf = (word: string): LeftOutReason | undefined =>
  firstFit(word, OTHER_INSTRUMENTS);

export const isUnfilledStatus = (word: string): boolean =>
  /cancel|reject|expire|fail|pending|working|submitted/i.test(word);

/** What a word in a table's Side or Action column stands for. */
export const actionOf = (word: string): ledger.Action | undefined => firstFit(asKeyword(word), ACTIONS);
