import { type Command, type Plan, type Trade, savePlan } from '@journal/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/new-id';
import { useJournal } from '@/storage/current-journal';

export function useSave(edited: Trade | undefined) {
  const journal = useJournal();
  const format = useFormat();
  // Chosen once, so that saving twice writes one trade.
  const [id] = useState(() => edited?.id ?? newId());
  const [isSaved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isEdit = edited !== undefined;

  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (!isSaved) return;
    const detail = `/trade/${encodeURIComponent(id)}` as const;
    if (isEdit) router.dismissTo(detail);
    else router.replace(detail);
  }, [id, isEdit, isSaved]);

  const save = async (plan: Plan, ...also: Command[]) => {
    // An edit must not bring back a trade that was deleted meanwhile.
    const write: Command = (input) =>
      isEdit && !input.trade ? { code: 'tradeMissing' } : savePlan(plan)(input);
    const result = await journal.run(id, write, ...also);
    setFailure(result.ok ? null : wordRefusal(result.refusal, plan, format));
    if (!result.ok) return haptics.error();
    haptics.success();
    Keyboard.dismiss();
    setSaved(true);
  };
  return { save, isSaved, failure };
}
