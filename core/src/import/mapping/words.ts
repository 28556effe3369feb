import { firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';

const ACTIONS: [RegExp, ledger.Action][] = [
  [/cover|buy to close|close short/i, ledger.BUY_TO_COVER],
  [/sell to close|close long/i, { side: 'sell', effect: 'closes' }],
  [/^(?:sell[ _-]?|open )?short(?![ -]term)|^ss$|sell to open|leerverkauf/i, ledger.SELL_SHORT],
  [/\b(?:sell|sold|sale|sld|verkauf|vente|venta|vendita|verkoop)\b|^s$/i, ledger.SELL],
  [/\b(?:buy|bought|bot|purchase|kauf|achat|compra|acquisto|koop)\b|^(?:open )?long(?![ -]term)|^[bl]$|^reinvest(?:ment| shares)/i, ledger.BUY],
  [/split/i, ledger.SPLIT],
  [/withh|dividend tax/i, ledger.TAX],
  [/divid|^income$/i, ledger.DIVIDEND],
];

/** What a word in a table's Side or Action column stands for. */
export const actionOf = (word: string): ledger.Action | undefined => firstFit(word, ACTIONS);
