import { BackupError } from './backup-error';
import { isObject } from './field-readers';
import { type BackupContents, type BackupOptions, entryReader, parseJson, readFileHead } from './read-backup';
import type { ImportedLog } from './read-entry';

/** Up to the next bracket, or the start of a string whose end has not arrived. */
const UP_TO_BRACKET = /(?:[^"{}[\]]+|"[^"\\]*(?:\\[^][^"\\]*)*"){0,1000}/y;
const TRADES_KEY = /"trades"\s*:\s*\[$/;

/** Far above one trade, or all of a file beside its trades. */
const MAX_PIECE_LENGTH = 100_000_000;
const MAX_DEPTH = 100;

/**
 * Reads a backup as its text arrives, a trade at a time, so that a large one neither freezes the screen nor has to fit
 * in one string. Its methods throw a `BackupError`.
 */
export class BackupStream {
  private readonly now: string | undefined;
  private readonly logs: ImportedLog[] = [];
  /** The text that has arrived and is in no finished trade or in `outline`, and how far it has been scanned. */
  private pending = '';
  private scanned = 0;
  private depth = 0;
  private isInTrades = false;
  /** The file with `{}` for each trade. */
  private outline = '';
  private read: ReturnType<typeof entryReader> | undefined;
  /** Trades that came before the settings that they need. */
  private readonly waiting: unknown[] = [];

  constructor({ now }: BackupOptions = {}) {
    this.now = now;
  }

  push(text: string): void {
    this.pending += text;
    if (this.pending.length + this.outline.length > MAX_PIECE_LENGTH) {
      throw new BackupError({
        code: 'notJson',
        reason: `one part of it is over ${MAX_PIECE_LENGTH / 1e6} MB`,
      });
    }
    for (;;) {
      UP_TO_BRACKET.lastIndex = this.scanned;
      UP_TO_BRACKET.test(this.pending);
      const hasMoved = UP_TO_BRACKET.lastIndex > this.scanned;
      this.scanned = UP_TO_BRACKET.lastIndex;
      const next = this.pending[this.scanned];
      if (next === '{' || next === '[') this.open(next);
      else if (next === '}' || next === ']') this.close();
      else if (!hasMoved) return;
    }
  }

  finish(): BackupContents {
    if (this.depth > 0) throw new BackupError({ code: 'cutOff' });
    const { version, entries, ...head } = readFileHead(parseJson(this.outline + this.pending));
    const read = this.read ?? entryReader({ version, currency: head.settings.currency, now: this.now });
    for (const entry of this.waiting) this.keep(read(entry));
    // What is in the list and is no object was left in the outline, and is refused here.
    entries.filter((entry) => !isObject(entry)).forEach(read);
    return { ...head, logs: this.logs };
  }

  private take(length: number): string {
    const taken = this.pending.slice(0, length);
    this.pending = this.pending.slice(length);
    this.scanned -= length;
    return taken;
  }

  private open(bracket: string): void {
    if (this.depth === 0 && bracket === '[') throw new BackupError({ code: 'notABackup' });
    if (this.isInTrades && this.depth === 2) this.outline += `${this.take(this.scanned)}{}`;
    this.scanned++;
    if (++this.depth > MAX_DEPTH)
      throw new BackupError({ code: 'notJson', reason: 'it is nested too deeply' });
    if (
      this.depth !== 2 ||
      !TRADES_KEY.test(this.pending.slice(Math.max(0, this.scanned - 200), this.scanned))
    )
      return;

    this.isInTrades = true;
    this.outline += this.take(this.scanned);
    const file = parseJson(`${this.outline}]}`);
    if (!isObject(file) || !file.format || !file.version || !file.settings) return;
    const { version, settings } = readFileHead(file);
    this.read = entryReader({ version, currency: settings.currency, now: this.now });
  }

  private close(): void {
    this.scanned++;
    this.depth--;
    if (this.depth < 2) this.isInTrades = false;
    if (!this.isInTrades || this.depth > 2) return;
    const entry = parseJson(this.take(this.scanned));
    if (this.read) this.keep(this.read(entry));
    else this.waiting.push(entry);
  }

  private keep(read: { log: ImportedLog } | null): void {
    if (read) this.logs.push(read.log);
  }
}
