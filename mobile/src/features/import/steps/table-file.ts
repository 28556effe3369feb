import {
  type FileReading,
  type ImportAccount,
  type ImportDecisions,
  type ImportPlan,
  type JournalFacts,
  type OpenedFile,
  type ReadChoices,
  TableError,
  type TableProblem,
  TradeFileError,
  openTradeFile,
  planImport,
  readOpenedFile,
} from '@journal/core';
import type { Journal } from '@/storage/journal';
import { readJournalFacts } from './journal-facts';
import * as ledger from './ledger';
import { storePlan } from './store-import';
import { type Progress, inSlices, stretchOf } from './task';

/** What must be answered before a file can be read. */
export type Question =
  | { code: 'columnsMissing' }
  | Extract<TableProblem, { code: 'decimalMarkUnknown' }>
  | { code: 'dateOrderUnknown' | 'yearUnknown'; text: string };

interface Answers {
  file: OpenedFile;
  account: ImportAccount;
  choices: ReadChoices;
  decisions: ImportDecisions;
}

export type TablePreview = Answers & {
  question: null;
  reading: FileReading;
  facts: JournalFacts;
  plan: ImportPlan;
};

/** A broker's file or a spreadsheet, with what the user has said of it so far. */
export type TableOffer = TablePreview | (Answers & { question: Question });

function questionIn(error: unknown): Question {
  if (error instanceof TradeFileError && error.problem.code === 'columnsMissing')
    return { code: 'columnsMissing' };
  if (!(error instanceof TableError)) throw error;
  const { problem } = error;
  if (problem.code === 'decimalMarkUnknown') return problem;
  if (problem.code !== 'dateOrderUnknown' && problem.code !== 'yearUnknown') throw error;
  return { code: problem.code, text: problem.text };
}

/** Plans again after a decision, which changes nothing in how the rows read. */
export async function replan(
  journal: Journal,
  preview: Omit<TablePreview, 'plan'>,
  progress: Progress,
): Promise<TablePreview> {
  const { reading, facts, decisions } = preview;
  return {
    ...preview,
    plan: await inSlices(planImport(reading, facts, decisions, journal.commandContext()), progress),
  };
}

export async function reread(
  journal: Journal,
  { file, account, choices, decisions }: Answers,
  progress: Progress,
): Promise<TableOffer> {
  const answers = { file, account, choices, decisions };
  let reading: FileReading;
  try {
    reading = await inSlices(
      readOpenedFile(file, account, Date.now(), choices),
      stretchOf(progress, 0, 0.35),
    );
  } catch (error) {
    return { ...answers, question: questionIn(error) };
  }
  const facts = await readJournalFacts(journal, reading, stretchOf(progress, 0.35, 0.45));
  return replan(journal, { ...answers, question: null, reading, facts }, stretchOf(progress, 0.45, 1));
}

export async function readTable(
  journal: Journal,
  text: string,
  account: ImportAccount,
  progress: Progress,
): Promise<TableOffer> {
  const file = await inSlices(openTradeFile(text), stretchOf(progress, 0, 0.1));
  const [mappings, released] = await Promise.all([
    ledger.mappings.read(journal),
    ledger.released.read(journal),
  ]);
  const mapping = file.table ? (mappings[file.table.key] ?? file.table.guess) : undefined;
  return reread(
    journal,
    { file, account, choices: { mapping }, decisions: { released } },
    stretchOf(progress, 0.1, 1),
  );
}

export async function storeTable(
  journal: Journal,
  fileName: string,
  preview: TablePreview,
  progress: Progress,
): Promise<void> {
  const { file, choices, decisions, reading, plan, facts } = preview;
  if (file.table && choices.mapping && choices.mapping !== file.table.guess)
    await ledger.mappings.write(journal, {
      ...(await ledger.mappings.read(journal)),
      [file.table.key]: choices.mapping,
    });
  await storePlan(
    journal,
    { fileName, source: reading.source, plan, facts, released: decisions.released ?? [] },
    progress,
  );
}
