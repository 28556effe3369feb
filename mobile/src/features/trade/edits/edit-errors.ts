import type { PlanProblem, Trade } from '@journal/core';
import { wordAmountProblem } from '@/components';
import { withoutRUnit } from '@/domain/ladder/typed-target';
import { wordPlanProblem } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import type { EditDraft } from './edit-draft';

/** By field: `stop`, `thesis`, `targets`, and `targetPrice0`, `targetWeight0` and on. */
export type EditErrors = Partial<Record<string, string>>;

function typedText(problem: PlanProblem, draft: EditDraft): string {
  if (!('index' in problem)) return problem.field === 'stop' ? (draft.stop ?? '') : '';
  const { price, r, weight } = draft.targets![problem.index]!;
  if (problem.field === 'targetWeight') return weight;
  return r === null ? price : withoutRUnit(r);
}

export function editErrors(
  problems: readonly PlanProblem[],
  draft: EditDraft,
  trade: Trade,
  format: Format,
): EditErrors {
  const errors: EditErrors = {};
  for (const problem of problems) {
    // To core, text that cannot be read is only missing.
    const reading = format.read(typedText(problem, draft));
    errors['index' in problem ? `${problem.field}${problem.index}` : problem.field] ??=
      reading.ok || reading.problem === 'empty'
        ? wordPlanProblem(problem, trade, format)
        : wordAmountProblem(reading, format.locale);
  }
  return errors;
}
