import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDeferredValue } from 'react';
import { Banner, Button, Screen, Text, goBack, toast } from '@/components';
import { files } from '@/platform/files';
import { useSettings } from '@/storage/settings';
import { ImportStart } from './import-start';
import { BackupPreview, changesSettings } from './preview/backup-preview';
import { FileQuestion } from './preview/file-question';
import { TablePreviewCards } from './preview/table-preview';
import { wordRefusal } from './problem-words';
import { ProgressBar } from './progress-bar';
import { type ImportState, useImport } from './use-import';
import { backupTradeCount } from './steps/backup-file';
import type { Offer } from './steps/read-picked';
import { importedCount, newlyWaiting } from './steps/store-import';

function Problem({ problem }: { problem: NonNullable<ImportState['problem']> }) {
  const { t } = useLingui();
  const isPartWay = problem.kind === 'stoppedPartWay';
  return (
    <Banner
      kind="error"
      testID="import-problem"
      title={isPartWay ? t`The import stopped part-way` : t`Nothing was imported`}
      message={
        problem.kind === 'refused'
          ? wordRefusal(problem.error)
          : isPartWay
            ? t`The device could not store it all. Free some storage, then import the file again to finish.`
            : t`The device could not store it all. Free some storage and try again.`
      }
    />
  );
}

/** What the main button does: its words, and those of the toast afterwards. Null where there is nothing to store. */
function useOutcome(offer: Offer | null): { label: string; done: string } | null {
  const { t } = useLingui();
  const settings = useSettings();
  const imported = (count: number) => ({
    label: t`Import`,
    done: t`Imported ${plural(count, { one: '# trade', other: '# trades' })}`,
  });
  if (offer?.kind === 'backup') {
    const { backup } = offer;
    if (backupTradeCount(backup) > 0) return imported(backupTradeCount(backup));
    if (backup.replacesSettings && changesSettings(backup, settings))
      return { label: t`Import`, done: t`Settings replaced` };
    return backup.templates.length > 0 ? { label: t`Import`, done: t`Templates added` } : null;
  }
  if (!offer || offer.table.question) return null;
  const { plan, facts } = offer.table;
  if (importedCount(plan) > 0) return imported(importedCount(plan));
  const keepsRows = plan.changes.length > 0 || newlyWaiting(plan, facts) > 0;
  return keepsRows
    ? { label: t`Keep the rows for later`, done: t`Kept. They count once the rest is imported.` }
    : null;
}

export function ImportScreen() {
  const { t } = useLingui();
  const { flow, fileName, problem, ...state } = useImport();
  // A preview's first drawing is too much for one frame, so the bar stays while React draws it in pieces.
  const isDrawn = useDeferredValue(state.offer !== null);
  const offer = isDrawn ? state.offer : null;
  const work = state.work ?? (offer === state.offer ? null : 'reading');
  const outcome = useOutcome(offer);
  const pick = () => void flow.read(files.pick());
  const store = async () => {
    if (!outcome || !(await flow.store())) return;
    goBack('/history');
    toast(outcome.done);
  };

  const isAsking = offer?.kind === 'table' && offer.table.question !== null;
  const labels = { reading: t`Reading the file…`, storing: t`Importing…`, takingBack: t`Taking it back…` };
  const footer = work ? (
    <>
      <ProgressBar label={labels[work]} percent={flow.percent} />
      <Button
        variant="secondary"
        label={t`Cancel`}
        testID="import-cancel"
        disabled={work === 'takingBack'}
        onPress={() => flow.cancel()}
      />
    </>
  ) : outcome ? (
    <Button label={outcome.label} testID="import-submit" onPress={store} />
  ) : offer && !isAsking ? (
    <Button variant="secondary" label={t`Done`} onPress={() => goBack()} />
  ) : offer ? null : (
    <Button
      icon="file"
      label={problem ? t`Choose another file` : t`Choose a file`}
      testID="import-pick"
      onPress={pick}
    />
  );

  const showsOffer = work === null || work === 'reading';
  return (
    <Screen title={t`Import trades`} testID="import-screen" footer={footer}>
      {fileName !== '' && (
        <Text variant="caption" tone="muted" className="px-4" numberOfLines={2}>
          {fileName}
        </Text>
      )}
      {problem && <Problem problem={problem} />}
      {!offer && !work && <ImportStart />}
      {showsOffer && offer?.kind === 'backup' && (
        <BackupPreview backup={offer.backup} hasNews={outcome !== null} flow={flow} />
      )}
      {showsOffer && offer?.kind === 'table' && <FileQuestion table={offer.table} flow={flow} />}
      {showsOffer && offer?.kind === 'table' && !offer.table.question && (
        <TablePreviewCards preview={offer.table} flow={flow} />
      )}
      {showsOffer && offer && <Button variant="plain" label={t`Choose another file`} onPress={pick} />}
    </Screen>
  );
}
