import { type Command, MAX_TAGS, retract } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import { toast } from '@/components';
import type { Journal, RunResult } from '@/storage/journal';

function failureText(failed: readonly RunResult[]): string {
  const count = plural(failed.length, { one: '# trade was', other: '# trades were' });
  const codes = failed.map((result) => !result.ok && result.refusal.code);
  if (codes.includes('storageFailed')) return t`${count} not changed. Free some storage and try again.`;
  if (codes.includes('tooManyTags')) return t`${count} not changed: a trade can have up to ${MAX_TAGS} tags.`;
  return t`${count} not changed.`;
}

const failuresIn = (results: Map<string, RunResult>): RunResult[] =>
  [...results.values()].filter((result) => !result.ok);

/** Changes the labels of some trades, and says so with an Undo. Resolves to the ids that could not be changed. */
export async function relabel(
  journal: Journal,
  ids: readonly string[],
  change: Command,
  doneMessage: string,
  onUndo?: () => void,
): Promise<string[]> {
  const results = await journal.runOnEach(ids, () => change);
  const added = new Map<string, string[]>();
  for (const [id, result] of results) if (result.ok && result.added.length > 0) added.set(id, result.added);

  const undo = async (): Promise<void> => {
    onUndo?.();
    const failed = failuresIn(await journal.runOnEach([...added.keys()], (id) => retract(added.get(id)!)));
    if (failed.length > 0) toast({ kind: 'error', message: failureText(failed) });
  };
  const failed = failuresIn(results);
  toast({
    ...(failed.length > 0 ? { kind: 'error', message: failureText(failed) } : { message: doneMessage }),
    action: added.size > 0 ? { label: t`Undo`, onPress: undo } : undefined,
  });
  return ids.filter((id) => !results.get(id)?.ok);
}
