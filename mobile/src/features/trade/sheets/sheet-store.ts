import type { Execution, Target } from '@journal/core';
import { createStore } from 'zustand';
import { newId } from '@/platform/new-id';

export type SheetRequest =
  | { kind: 'activate' | 'scaleIn' | 'partialExit' | 'close' | 'stoppedOut' | 'note' }
  | { kind: 'hit'; target: Target }
  | { kind: 'correct'; fill: Execution };

interface SheetState {
  /** Kept after closing, while the sheet slides away. Each opening has its own `fillId`. */
  sheet: { request: SheetRequest; fillId: string } | null;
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
    show: (request) => set({ sheet: { request, fillId: newId() }, isOpen: true }),
    hide: () => set({ isOpen: false }),
  }));
}
