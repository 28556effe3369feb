import { type Command, type Trade, type TradeLog, applyCommand } from '@journal/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { type Announcement, type Commands, useRecord } from '../use-record';

export interface TradeSheetProps {
  trade: Trade;
  log: TradeLog;
  /** Names what this opening records, so that submitting twice records it once. */
  openingId: string;
  isOpen: boolean;
  onDone: () => void;
}

export type SheetSave = ReturnType<typeof useSheetSave>;

/** Previews and stores a sheet's command. A refusal leaves the sheet open, with its reason. */
export function useSheetSave({ isOpen, onDone, ...live }: TradeSheetProps) {
  const format = useFormat();
  const journal = useJournal();
  // From the tap on, the sheet keeps the trade as it was: it is still in view after the change is stored.
  const [submittedOn, setSubmittedOn] = useState<typeof live | null>(null);
  const { trade, log } = submittedOn ?? live;
  const { attempt } = useRecord(trade);
  const [failure, setFailure] = useState<string | null>(null);

  async function store(commands: Commands, announcement: Announcement): Promise<void> {
    setSubmittedOn(live);
    setFailure(null);
    const result = await attempt(commands, announcement);
    if (result.ok) {
      Keyboard.dismiss();
      return onDone();
    }
    setSubmittedOn(null);
    setFailure(wordRefusal(result.refusal, trade, format));
  }

  return {
    trade,
    isOpen,
    onDone,
    failure,
    store,
    /** Runs a command on a copy, so that a preview is what will be stored. */
    tryOut: (command: Command) => applyCommand(log, command, journal.commandContext()),
  };
}
