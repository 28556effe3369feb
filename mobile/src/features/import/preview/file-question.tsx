import { type DateOrder, missingFields } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Banner, Button, Card, Group, GroupRow, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { ImportFlow } from '../use-import';
import type { Question, TableOffer } from '../steps/table-file';
import { ColumnRows, FIELD_NAMES } from './column-rows';
import { DATE_ORDER_NAMES } from './row-words';

function Ask({
  question,
  flow,
}: {
  question: Exclude<Question, { code: 'columnsMissing' }>;
  flow: ImportFlow;
}) {
  const { t } = useLingui();
  const format = useFormat();
  const { text } = question;
  const orders: DateOrder[] = question.code === 'yearUnknown' ? ['ymd', 'dmy', 'mdy'] : ['dmy', 'mdy'];
  const [mark, other] = text.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  const answers =
    question.code === 'decimalMarkUnknown'
      ? [
          {
            label: t`About ${format.count(Math.round(Number(question.asDecimal)))}, with decimals`,
            choice: { decimalMark: mark },
          },
          { label: t`Exactly ${question.asThousands}`, choice: { decimalMark: other } },
        ]
      : orders.map((dateOrder) => ({ label: t(DATE_ORDER_NAMES[dateOrder]), choice: { dateOrder } }));
  return (
    <Card testID="import-question">
      <Text variant="title" role="heading" aria-level={2}>{t`How does “${text}” read?`}</Text>
      <Text tone="muted">{t`Nothing in the file settles it. Your answer applies to the whole file.`}</Text>
      {answers.map(({ label, choice }) => (
        <Button key={label} variant="tinted" label={label} onPress={() => flow.choose(choice)} />
      ))}
    </Card>
  );
}

/** What the file does not say by itself: a date order, a decimal mark, or what its columns hold. */
export function FileQuestion({
  table: { file, choices, question },
  flow,
}: {
  table: TableOffer;
  flow: ImportFlow;
}) {
  const { t } = useLingui();
  const [isOpened, setOpened] = useState(false);
  const { mapping = [] } = choices;
  const lacksColumns = question?.code === 'columnsMissing';
  const missing = missingFields(mapping)
    .map((field) => t(FIELD_NAMES[field]))
    .join(', ');
  const unused = file.table?.headings
    .filter((heading, at) => heading && !mapping[at])
    .join(', ')
    .slice(0, 200);
  const used = mapping.filter(Boolean).length;
  const all = mapping.length;
  return (
    <>
      {question && !lacksColumns && <Ask question={question} flow={flow} />}
      {lacksColumns && missing !== '' && (
        <Banner
          testID="import-question"
          title={t`Say what the columns hold`}
          message={t`Still needed: ${missing}.`}
        />
      )}
      {file.table &&
        (lacksColumns || isOpened ? (
          <ColumnRows
            table={file.table}
            mapping={mapping}
            onChange={(changed) => {
              setOpened(true);
              flow.choose({ mapping: changed });
            }}
          />
        ) : (
          <Group>
            <GroupRow
              icon="table"
              label={t`Columns`}
              value={t`${used} of ${all} used`}
              description={unused ? t`Not used: ${unused}` : undefined}
              onPress={() => setOpened(true)}
            />
          </Group>
        ))}
    </>
  );
}
