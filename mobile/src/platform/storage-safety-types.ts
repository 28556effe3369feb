export interface StorageSafety {
  /**
   * When the browser may erase the journal: never, when the disk runs low, or also after a week with no
   * visit, as Safari and every other browser on an iPhone do.
   */
  risk: 'none' | 'lowDisk' | 'idleWeek';
  isInstalled: boolean;
  /** Opens the browser's own offer to install the app, where it has one. */
  install: (() => Promise<unknown>) | null;
}
