import type { Execution, Income, Split, Target } from '@journal/core';
import { createStore } from 'zustand';
import { newId } from '@/platform/new-id';

export type FillRequest =
  | { kind: 'activate' | 'scaleIn' | 'partialExit' | 'close' | 'stoppedOut' | 'writeOff' | 'note' }
  | { kind: 'hit'; target: Target }
  | { kind: 'correct'; fill: Execution };

export type SheetRequest =
  | FillRequest
  | { kind: 'income'; income?: Income }
  | { kind: 'split'; split?: Split }
  | { kind: 'giveStop' }
  | { kind: 'cancel' };

interface SheetState {
  /** Kept after closing, while the sheet slides away. Each opening has its own `openingId`. */
  sheet: { request: SheetRequest; openingId: string } | null;
  isOpen: boolean;
  show: (request: SheetRequest) => void;
  hide: () => void;
}

export type SheetStore = ReturnType<typeof createSheetStore>;

/** One for each screen, since several trades can be stacked. */
export function createSheetStore() {
  return createStore<SheetState>((set) => ({
    sheet: null,
    isOpen: false,
    show: (request) => set({ sheet: { request, openingId: newId() }, isOpen: true }),
    hide: () => set({ isOpen: false }),
  }));
}
