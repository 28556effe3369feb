import type { ImportSteps } from '@journal/core';
import { workSlices } from '@/storage/journal/work-slices';

export class Cancelled extends Error {}

/** Is told how far some work is, from 0 to 1. It throws `Cancelled` once the user has left that work. */
export type Progress = (share: number) => void;

export const stretchOf =
  (progress: Progress, from: number, to: number): Progress =>
  (share) =>
    progress(from + share * (to - from));

/** Runs long work from `core` without freezing the screen. */
export async function inSlices<Result>(steps: ImportSteps<Result>, progress: Progress): Promise<Result> {
  const pauseIfDue = workSlices();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    progress(step.value);
    await pauseIfDue();
  }
}
