import type { ImportDecisions, ReadChoices } from '@journal/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { takePick } from '@/domain/import/start-import';
import { useRegion } from '@/i18n/region';
import type { IncomingFile } from '@/platform/file-types';
import { currentJournal } from '@/storage/current-journal';
import { settings } from '@/storage/settings';
import { type BackupOffer, storeBackup } from './steps/backup-file';
import { type Offer, readPicked } from './steps/read-picked';
import { StoppedPartWay } from './steps/store-import';
import { replan, reread, storeTable } from './steps/table-file';
import { Cancelled, type Progress } from './steps/task';

export interface ImportState {
  fileName: string;
  offer: Offer | null;
  work: 'reading' | 'storing' | 'takingBack' | null;
  problem: { kind: 'refused'; error: unknown } | { kind: 'notStored' | 'stoppedPartWay' } | null;
}

/** Redrawing the bar after every slice of work would take a fifth of an import's time. */
const PROGRESS_EVERY_MS = 250;

const IDLE: ImportState = { fileName: '', offer: null, work: null, problem: null };

/** From picking a file to storing it. Nothing changes before `store`, and newer work cancels older. */
export class ImportFlow {
  readonly state = createStore(() => IDLE);
  /** Apart from the rest, so that a step redraws only the bar. */
  readonly percent = createStore(() => 0);

  private journal = currentJournal();
  private turn = 0;

  async read(picking: Promise<IncomingFile | null>): Promise<void> {
    const file = await picking.catch((error: unknown) =>
      this.state.setState({ ...IDLE, problem: { kind: 'refused', error } }),
    );
    if (!file) return;
    this.journal = currentJournal();
    this.state.setState({ ...IDLE, fileName: file.name });
    const account = { currency: settings.get().currency, timeZone: useRegion.getState().timeZone };
    await this.prepare((progress) => readPicked(this.journal, file, account, progress));
  }

  choose(change: ReadChoices): void {
    const { offer } = this.state.getState();
    if (offer?.kind !== 'table') return;
    const table = { ...offer.table, choices: { ...offer.table.choices, ...change } };
    this.state.setState({ offer: { kind: 'table', table } });
    void this.prepare(async (progress) => ({
      kind: 'table',
      table: await reread(this.journal, table, progress),
    }));
  }

  decide(change: ImportDecisions): void {
    const { offer, work } = this.state.getState();
    if (offer?.kind !== 'table' || offer.table.question) return;
    const table = { ...offer.table, decisions: { ...offer.table.decisions, ...change } };
    this.state.setState({ offer: { kind: 'table', table } });
    // A reading that this interrupts may have been for a choice, which must not be lost.
    const redo = work === 'reading' ? reread : replan;
    void this.prepare(async (progress) => ({
      kind: 'table',
      table: await redo(this.journal, table, progress),
    }));
  }

  answer(change: Partial<Pick<BackupOffer, 'replacesSettings' | 'restoresDeleted'>>): void {
    const { offer } = this.state.getState();
    if (offer?.kind === 'backup')
      this.state.setState({ offer: { kind: 'backup', backup: { ...offer.backup, ...change } } });
  }

  /** Resolves to whether all of it was stored. */
  async store(): Promise<boolean> {
    const { offer, fileName, work } = this.state.getState();
    if (!offer || work) return false;
    const progress = this.begin('storing');
    try {
      if (offer.kind === 'backup') await storeBackup(this.journal, fileName, offer.backup, progress);
      else if (!offer.table.question) await storeTable(this.journal, fileName, offer.table, progress);
      return true;
    } catch (error) {
      if (error instanceof StoppedPartWay)
        this.state.setState({ ...IDLE, problem: { kind: 'stoppedPartWay' } });
      else if (error instanceof Cancelled) this.state.setState(IDLE);
      else this.state.setState({ work: null, problem: { kind: 'notStored' } });
      return false;
    }
  }

  /** An import that is being stored is taken back. */
  cancel(): void {
    const { work } = this.state.getState();
    this.turn++;
    this.state.setState(work === 'storing' || work === 'takingBack' ? { work: 'takingBack' } : IDLE);
  }

  private begin(work: ImportState['work']): Progress {
    const turn = ++this.turn;
    this.percent.setState(0, true);
    this.state.setState({ work, problem: null });
    let drawAt = 0;
    return (share) => {
      if (turn !== this.turn) throw new Cancelled();
      if (Date.now() < drawAt) return;
      drawAt = Date.now() + PROGRESS_EVERY_MS;
      this.percent.setState(Math.floor(share * 100), true);
    };
  }

  private async prepare(make: (progress: Progress) => Promise<Offer>): Promise<void> {
    if (this.state.getState().work === 'storing') return;
    const progress = this.begin('reading');
    const { turn } = this;
    const outcome = await make(progress).then(
      (offer): Partial<ImportState> => ({ offer }),
      (error: unknown): Partial<ImportState> => ({ offer: null, problem: { kind: 'refused', error } }),
    );
    if (turn === this.turn) this.state.setState({ ...outcome, work: null });
  }
}

/** Leaving the screen cancels whatever is under way. */
export function useImport(): ImportState & { flow: ImportFlow } {
  const [flow] = useState(() => new ImportFlow());
  useEffect(() => {
    const picking = takePick();
    if (picking) void flow.read(picking);
    return () => flow.cancel();
  }, [flow]);
  return { ...useStore(flow.state), flow };
}
