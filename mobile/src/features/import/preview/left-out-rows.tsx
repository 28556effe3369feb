import type { LeftOutReason, LeftOutRow, OpenedFile } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Group, GroupRow, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { REASONS, wordFault } from './row-words';
import { ListSheet } from './short-list';

interface FileLineProps {
  file: OpenedFile;
  line: number;
  ticker?: string;
  remark?: string;
}

/** A row of the file, by its line. Its cells hold money, so the eye hides them. */
export function FileLine({ file, line, ticker, remark }: FileLineProps) {
  const { t } = useLingui();
  const { masked } = useFormat();
  const cells = masked ? undefined : file.rows.find((row) => row.line === line)?.cells;
  return (
    <View accessible className="gap-0.5">
      <Text variant="strong">{ticker ? t`Line ${line} · ${ticker}` : t`Line ${line}`}</Text>
      {remark ? <Text variant="caption">{remark}</Text> : null}
      {cells && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {cells.filter(Boolean).join(' · ').replace(/\s+/g, ' ').slice(0, 300)}
        </Text>
      )}
    </View>
  );
}

function ReasonRow({ file, reason, rows }: { file: OpenedFile; reason: LeftOutReason; rows: LeftOutRow[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { name, note } = REASONS[reason];
  return (
    <>
      <GroupRow
        testID={`left-out-${reason}`}
        label={t(name)}
        value={format.count(rows.length)}
        onPress={() => setOpen(true)}
      />
      <ListSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t(name)}
        note={note && t(note)}
        items={rows}
        render={({ line, ticker, fault }) => (
          <FileLine file={file} line={line} ticker={ticker} remark={fault && wordFault(fault)} />
        )}
      />
    </>
  );
}

/** Every row that is in no trade, by its reason. */
export function LeftOutRows({ file, leftOut }: { file: OpenedFile; leftOut: readonly LeftOutRow[] }) {
  const { t } = useLingui();
  if (leftOut.length === 0) return null;
  const groups = (Object.keys(REASONS) as LeftOutReason[])
    .map((reason) => ({ reason, rows: leftOut.filter((row) => row.reason === reason) }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <Group label={t`Rows left out`}>
      {groups.map((group) => (
        <ReasonRow key={group.reason} file={file} {...group} />
      ))}
    </Group>
  );
}
