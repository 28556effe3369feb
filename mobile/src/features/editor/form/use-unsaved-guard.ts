import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { confirm } from '@/components';
import { useLeaveGuard } from '@/domain/trade/use-leave-guard';
import { useFormat } from '@/i18n/use-format';
import { differsFrom } from './changes';
import { useFollowing } from './following';
import type { FormControls } from './form-controls';
import { type Opening, planDrafts } from './plan-drafts';

/** Keeps unsaved values in the journal, and asks before any way of leaving discards them. */
export function useUnsavedGuard(
  { source, restoredFrom, newPlanId }: Opening,
  controls: FormControls,
  { isEdit, isSaved }: { isEdit: boolean; isSaved: boolean },
): void {
  const { t } = useLingui();
  const { locale } = useFormat();
  const { values } = useFollowing().reading;
  const base = useStore(controls.status, (status) => status.base);
  const isUnsaved = !isSaved && differsFrom(base, values, isEdit, locale);
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (isDiscarded.current) return;
    // Not `values`, which trail: kept beside a newer base, they would pass for a change that undoes another device's.
    const typed = controls.values();
    const isKept = !isSaved && differsFrom(base, typed, isEdit, locale);
    planDrafts.keep(source, isKept ? { ...typed, ...(isEdit ? { base } : { newPlanId }) } : null, locale);
  }, [controls, source, isSaved, values, base, newPlanId, isEdit, locale]);

  useEffect(() => {
    if (restoredFrom && restoredFrom !== source) planDrafts.keep(restoredFrom, null, locale);
  }, [source, restoredFrom, locale]);

  useLeaveGuard(isUnsaved, async () => {
    isDiscarded.current = await confirm({
      title: isEdit ? t`Discard your changes?` : t`Discard this plan?`,
      message: t`What you typed has not been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (isDiscarded.current) planDrafts.keep(source, null, locale);
    return isDiscarded.current;
  });
}
