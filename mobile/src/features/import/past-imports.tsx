import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { Button, Group, GroupRow, confirm, toast } from '@/components';
import { progressToasts } from '@/domain/journal/progress-toasts';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { wordSource } from './problem-words';
import { type PastImport, pastImports } from './steps/ledger';
import type { Progress } from './steps/task';
import { reviewImport, undoImport } from './steps/undo-import';

const tradesOf = (count: number): string => plural(count, { one: '# trade', other: '# trades' });

async function undoIfConfirmed(journal: Journal, past: PastImport, progress: Progress): Promise<void> {
  try {
    const { added, changed, edited } = await reviewImport(journal, past);
    const [removed, reverted] = [tradesOf(added), tradesOf(changed)];
    const message = [
      edited > 0 &&
        plural(edited, {
          one: '# of its trades has been changed since, by you or by a later import. That change may be lost.',
          other:
            '# of its trades have been changed since, by you or by a later import. Those changes may be lost.',
        }),
      changed > 0
        ? t`This deletes ${removed} that it added, and takes its fills out of ${reverted}.`
        : t`This deletes ${removed} that it added.`,
      past.source === null && t`Settings, and trades that the backup only updated, stay as they are.`,
    ];
    const isConfirmed = await confirm({
      title: t`Undo this import?`,
      message: message.filter(Boolean).join(' '),
      confirmLabel: t`Undo import`,
      destructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(journal, past.id, progress);
    toast(t`Import undone`);
  } catch {
    toast({ kind: 'error', message: t`Could not undo all of it. Free some storage and try again.` });
  }
}

export function PastImports() {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const [imports, setImports] = useState<PastImport[]>([]);
  // A list that cannot be read is left out: the screen's own job does not need it.
  useEffect(() => void pastImports.read(journal).then(setImports, () => undefined), [journal]);
  if (imports.length === 0) return null;

  const undo = async (past: PastImport) => {
    await undoIfConfirmed(
      journal,
      past,
      progressToasts((percent) => t`Undoing… ${percent}%`),
    );
    await pastImports.read(journal).then(setImports, () => undefined);
  };
  return (
    <Group label={t`Past imports`}>
      {imports.map((past) => {
        const { fileName } = past;
        return (
          <GroupRow
            key={past.id}
            testID="past-import"
            label={`${wordSource(past.source)} · ${tradesOf(past.tradeCount)}`}
            description={`${format.dateTime(past.at)}\n${fileName}`}
            trailing={
              <Button
                size="small"
                variant="tinted"
                label={t`Undo`}
                accessibilityLabel={t`Undo the import of ${fileName}`}
                onPress={() => undo(past)}
              />
            }
          />
        );
      })}
    </Group>
  );
}
