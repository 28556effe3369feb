import type { DateOrder, FlaggedRow, LeftOutReason, RowFault } from '@journal/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

export const DATE_ORDER_NAMES: Record<DateOrder, MessageDescriptor> = {
  dmy: msg`Day first`,
  mdy: msg`Month first`,
  ymd: msg`Year first`,
};

/** Those that may hide a trade come first. */
export const REASONS: Record<LeftOutReason, { name: MessageDescriptor; note?: MessageDescriptor }> = {
  unreadable: { name: msg`Could not be read`, note: msg`Mend these rows and import the file again.` },
  besideUnreadable: {
    name: msg`Part of a trade with an unreadable row`,
    note: msg`Without that row the result would be wrong.`,
  },
  boughtBeforeFile: {
    name: msg`Bought before this file`,
    note: msg`More was sold than the file shows being bought. These rows are kept, and count once you import the earlier period.`,
  },
  shortedBeforeFile: {
    name: msg`Shorted before this file`,
    note: msg`These rows are kept, and count once you import the earlier period.`,
  },
  sharesMoved: {
    name: msg`Held back for review`,
    note: msg`Shares came or went with no price, as in a transfer or a merger, so the result is not known.`,
  },
  doesNotFit: {
    name: msg`Do not fit the trade in your journal`,
    note: msg`They would reopen a closed trade, change its currency, or buy at a price of 0.`,
  },
  mixedCurrencies: {
    name: msg`In another currency than their trade`,
    note: msg`The file gives no rate between the two.`,
  },
  tooManyFills: {
    name: msg`In a trade with too many fills`,
    note: msg`One trade holds about 3,000 fills at most.`,
  },
  deleted: { name: msg`In trades that you deleted` },
  noPosition: { name: msg`Dividends and splits with no open position` },
  option: { name: msg`Options` },
  bond: { name: msg`Bonds` },
  otherInstrument: { name: msg`Futures and other instruments` },
  currencyConversion: { name: msg`Currency conversions` },
  cash: { name: msg`Cash, interest and internal moves` },
  notFilled: { name: msg`Orders that were not filled` },
  repeated: { name: msg`Repeats of a fill` },
  total: { name: msg`Totals` },
  otherSection: { name: msg`Other parts of the statement` },
  note: { name: msg`Titles and notes` },
};

export function wordFault(fault: RowFault): string {
  const text = 'text' in fault ? fault.text.slice(0, 40) : '';
  switch (fault.code) {
    case 'notANumber':
      return t`“${text}” is not a number that fits here.`;
    case 'notADate':
      return text === '' ? t`It has no date.` : t`“${text}” is not a date.`;
    case 'inFuture':
      return t`“${text}” is in the future.`;
    case 'notATicker':
      return t`“${text}” is not a ticker.`;
    case 'notASide':
      return t`“${text}” is neither a buy nor a sale.`;
    case 'notACurrency':
      return t`“${text}” is not a currency code.`;
    case 'missing': {
      const { column } = fault;
      return t`“${column}” is empty.`;
    }
    case 'shiftedCells':
      return t`It has more cells than the header.`;
    case 'cutOff':
      return t`It stops early, so the file seems cut off.`;
    case 'exitBeforeEntry':
      return t`Its exit is before its entry.`;
    case 'exitTooLarge':
      return t`Its exit is larger than its entry.`;
  }
}

export function wordFlag(row: FlaggedRow): string {
  switch (row.code) {
    case 'feeNotCounted': {
      const { currency } = row;
      return t`Its fee is in ${currency}, which the file gives no value for, so it is not counted.`;
    }
    case 'amountOff':
      return t`Its cash amount is over 5% from price × quantity. The cash amount is used.`;
    case 'stopNotUsed':
      return t`Its stop is not on the losing side of the entry, so the trade has no R.`;
    case 'sideAssumed':
      return t`No column is set as Side and no quantity is negative, so this row and all others are read as purchases.`;
  }
}
