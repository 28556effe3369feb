import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { confirm } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { EditorValues } from './editor-values';
import { type DraftSource, keepDraft } from './kept-drafts';

/** Keeps unsaved values on the device, and asks before any way of leaving discards them. Null is none. */
export function useUnsavedGuard(source: DraftSource, unsaved: EditorValues | null): void {
  const { t } = useLingui();
  const { locale } = useFormat();
  const navigation = useNavigation();

  useEffect(() => keepDraft(source, unsaved && { values: unsaved, locale }), [source, unsaved, locale]);

  usePreventRemove(unsaved !== null, async ({ data }) => {
    const discards = await confirm({
      title: source.startsWith('edit:') ? t`Discard your changes?` : t`Discard this plan?`,
      message: t`What you typed has not been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (!discards) return;
    keepDraft(source, null);
    navigation.dispatch(data.action);
  });
}
