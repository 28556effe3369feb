import { BackupError, MAX_BACKUP_BYTES, templatesNewTo, type Backup } from '@journal/core';
import { useRef, useState } from 'react';
import type { PickedFile } from '@/platform/json-file-types';
import { jsonFiles } from '@/platform/json-files';
import { currentJournal } from '@/storage/current-journal';
import { importTrades, previewImport, readBackupFile, type ImportPreview } from '@/storage/journal';
import { savedTemplates } from '@/storage/saved-templates';
import { changeSettings } from '@/storage/settings';

export interface ImportOffer extends Pick<Backup, 'settings' | 'templates' | 'unreadableCount'> {
  trades: ImportPreview;
}

export interface ImportAnswers {
  replaceSettings: boolean;
  restoreDeleted: boolean;
}

export type ImportStep =
  | { name: 'reading'; share: number }
  | { name: 'done' }
  | { name: 'refused'; error: unknown }
  | { name: 'asking' | 'failed'; offer: ImportOffer }
  | { name: 'storing'; offer: ImportOffer; share: number };

async function readOffer(file: PickedFile, onProgress: (share: number) => void): Promise<ImportOffer> {
  try {
    if (file.bytes > MAX_BACKUP_BYTES) throw new BackupError({ code: 'tooLarge' });
    const { settings, templates, unreadableCount, logs } = await readBackupFile(
      await file.text(),
      onProgress,
    );
    const trades = await previewImport(currentJournal(), logs);
    return { settings, templates: templatesNewTo(savedTemplates.get(), templates), unreadableCount, trades };
  } finally {
    file.release();
  }
}

export function tradesToImport({ trades }: ImportOffer, { restoreDeleted }: ImportAnswers) {
  return [...trades.added, ...trades.updated, ...(restoreDeleted ? trades.deleted : [])];
}

async function storeOffer(
  offer: ImportOffer,
  answers: ImportAnswers,
  onProgress: (share: number) => void,
): Promise<void> {
  await importTrades(currentJournal(), tradesToImport(offer, answers), onProgress);
  const saved = savedTemplates.get();
  if (offer.templates.length > 0) savedTemplates.set([...saved, ...templatesNewTo(saved, offer.templates)]);
  if (answers.replaceSettings) changeSettings(offer.settings);
}

/** Import JSON, from picking a file to storing it. Nothing changes before `accept`. */
export function useImport() {
  const [open, setOpen] = useState(false);
  const [fileName, setFileName] = useState<string>();
  const [step, setStep] = useState<ImportStep>({ name: 'done' });
  // A large file may still be being read after the user has left it for another.
  const latestFile = useRef<PickedFile | null>(null);

  const read = (file: PickedFile | null) => {
    if (!file) return;
    latestFile.current = file;
    const show = (next: ImportStep) => latestFile.current === file && setStep(next);
    setFileName(file.name);
    show({ name: 'reading', share: 0 });
    setOpen(true);
    readOffer(file, (share) => show({ name: 'reading', share })).then(
      (offer) => show({ name: 'asking', offer }),
      (error: unknown) => show({ name: 'refused', error }),
    );
  };

  const pick = () =>
    void jsonFiles.pick().then(read, (error: unknown) => {
      setFileName(undefined);
      setStep({ name: 'refused', error });
      setOpen(true);
    });

  /** Resolves to whether everything was stored. */
  const accept = (offer: ImportOffer, answers: ImportAnswers): Promise<boolean> => {
    setStep({ name: 'storing', offer, share: 0 });
    return storeOffer(offer, answers, (share) => setStep({ name: 'storing', offer, share })).then(
      () => {
        setOpen(false);
        setStep({ name: 'done' });
        return true;
      },
      () => {
        setStep({ name: 'failed', offer });
        return false;
      },
    );
  };

  const leave = () => {
    if (step.name === 'storing') return;
    latestFile.current = null;
    setOpen(false);
  };
  return { open, fileName, step, pick, accept, leave };
}
