import type { DateOrder } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Group, GroupRow } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { wordSource } from '../problem-words';
import type { ImportFlow } from '../use-import';
import type { TablePreview } from '../steps/table-file';
import { ChoiceRow } from './choice-row';
import { DATE_ORDER_NAMES } from './row-words';

const ZONES = (
  'UTC America/New_York America/Chicago America/Denver America/Los_Angeles America/Sao_Paulo Europe/London ' +
  'Europe/Berlin Europe/Athens Europe/Istanbul Asia/Dubai Asia/Kolkata Asia/Bangkok Asia/Singapore Asia/Tokyo ' +
  'Australia/Sydney Pacific/Auckland'
).split(' ');

const cityOf = (zone: string): string => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Where the file is from and how it was read, with what can be changed of that. */
export function FileFacts({
  preview: { reading, choices },
  flow,
}: {
  preview: TablePreview;
  flow: ImportFlow;
}) {
  const { t } = useLingui();
  const format = useFormat();
  const { span, unclearDate } = reading;
  const timeZone = reading.timeZone ?? format.timeZone;
  const orders: DateOrder[] = reading.dateOrder === 'ymd' ? ['ymd', 'dmy', 'mdy'] : ['dmy', 'mdy'];
  const example = unclearDate?.text;
  const marks = [
    { value: '.', label: t`Point` },
    { value: ',', label: t`Comma` },
  ] as const;
  return (
    <Group>
      <GroupRow label={t`Source`} value={wordSource(reading.source)} testID="import-source" />
      {span && (
        <GroupRow
          label={t`Dates`}
          value={`${format.date(span.from)} – ${format.date(span.to)}`}
          testID="import-dates"
        />
      )}
      {reading.times === 'needZone' ? (
        <ChoiceRow
          label={t`Time zone`}
          testID="import-zone"
          options={[...new Set([timeZone, format.timeZone, ...ZONES])].map((value) => ({
            value,
            label: cityOf(value),
          }))}
          value={choices.timeZone ?? timeZone}
          onChange={(zone) => flow.choose({ timeZone: zone })}
        />
      ) : (
        <GroupRow
          label={t`Time zone`}
          testID="import-zone"
          value={reading.times === 'none' ? t`Dates only` : t`Named in the file`}
        />
      )}
      {example && (
        <ChoiceRow
          label={t`Date order`}
          description={t`As in ${example}`}
          options={orders.map((value) => ({ value, label: t(DATE_ORDER_NAMES[value]) }))}
          value={choices.dateOrder ?? reading.dateOrder}
          onChange={(dateOrder) => flow.choose({ dateOrder })}
        />
      )}
      {choices.decimalMark && (
        <ChoiceRow
          label={t`Decimal mark`}
          options={marks}
          value={choices.decimalMark}
          onChange={(decimalMark) => flow.choose({ decimalMark })}
        />
      )}
    </Group>
  );
}
