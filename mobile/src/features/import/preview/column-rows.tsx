import {
  type ColumnMapping,
  TABLE_FIELDS,
  type TableField,
  type UnknownTable,
  isRoundTrips,
  withField,
} from '@journal/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Group } from '@/components';
import { ChoiceRow } from './choice-row';

export const FIELD_NAMES: Record<TableField, MessageDescriptor> = {
  ticker: msg`Ticker`,
  side: msg`Side`,
  date: msg`Date`,
  time: msg`Time`,
  quantity: msg`Quantity`,
  price: msg`Price or entry`,
  exitDate: msg`Exit date`,
  exitTime: msg`Exit time`,
  exitPrice: msg`Exit price`,
  fee: msg`Fees`,
  amount: msg`Cash amount`,
  pnl: msg`P&L`,
  status: msg`Order status`,
  currency: msg`Currency`,
  account: msg`Account`,
  stop: msg`Stop`,
  target: msg`Target`,
  setup: msg`Setup`,
  tags: msg`Tags`,
  notes: msg`Notes`,
  review: msg`Review`,
  exitQuantity: msg`Exit quantity`,
  income: msg`Income`,
  priceCurrency: msg`Price currency`,
  rate: msg`Exchange rate`,
  exitRate: msg`Exit rate`,
  assetClass: msg`Asset class`,
  journalId: msg`Journal ID`,
};

const LONGEST_EXAMPLE = 40;

interface ColumnRowsProps {
  table: UnknownTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** Each of a table's columns, with its first value and what it is taken to hold. */
export function ColumnRows({ table, mapping, onChange }: ColumnRowsProps) {
  const { t } = useLingui();
  const options = [
    { value: null, label: t`Not used` },
    ...TABLE_FIELDS.map((value) => ({ value, label: t(FIELD_NAMES[value]) })),
  ];
  return (
    <Group
      label={t`Columns`}
      footnote={
        isRoundTrips(mapping)
          ? t`Each row is a whole trade. Your choices are remembered for files with these columns.`
          : t`Each row is one fill; with an exit price it would be a whole trade. Your choices are remembered for files with these columns.`
      }
    >
      {table.headings.map((heading, at) => {
        const place = at + 1;
        return (
          <ChoiceRow<TableField | null>
            key={at}
            testID={`column-${at}`}
            label={heading.slice(0, LONGEST_EXAMPLE) || t`Column ${place}`}
            description={table.examples[at]!.slice(0, LONGEST_EXAMPLE)}
            options={options}
            value={mapping[at] ?? null}
            onChange={(field) => onChange(withField(mapping, at, field))}
          />
        );
      })}
    </Group>
  );
}
