import { useStore as useFormStore } from '@tanstack/react-form';
import { type ReactNode, createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useTrailing } from '@/components';
import type { FieldProblem } from '@/domain/plan/field-problems';
import { useFormat } from '@/i18n/use-format';
import { isSizeUnsettled, problemsOf, problemsToShow } from './editor-problems';
import type { EditorValues } from './editor-values';
import type { FormControls } from './form-controls';
import type { Reading } from './read-values';

export type Read = (values: EditorValues) => Reading;

interface Following {
  reading: Reading;
  /** Those to show now. */
  problems: readonly FieldProblem[];
  isSizeSettled: boolean;
}

const FollowingContext = createContext<Following | null>(null);

/** What follows from the form, a moment behind it: a keystroke redraws only its field and the readout at once. */
export function useFollowing(): Following {
  return use(FollowingContext)!;
}

export function FollowingProvider({
  controls,
  read,
  children,
}: {
  controls: FormControls;
  read: Read;
  children: ReactNode;
}) {
  const format = useFormat();
  const values = useTrailing(useFormStore(controls.form.store, (state) => state.values));
  const typing = useStore(controls.status, (status) => status.typing);
  const triedToSave = useStore(controls.status, (status) => status.triedToSave);
  const waitsFor = useTrailing(typing);

  const reading = useMemo(() => read(values), [read, values]);
  const following = useMemo(
    () => ({
      reading,
      problems: problemsToShow(problemsOf(reading, format), waitsFor, triedToSave),
      isSizeSettled: !isSizeUnsettled(waitsFor),
    }),
    [reading, format, waitsFor, triedToSave],
  );
  return <FollowingContext value={following}>{children}</FollowingContext>;
}
