import { fitsOtherDirection } from '@journal/core';
import { t } from '@lingui/core/macro';
import { type FieldProblem, type InputName, type Place, fieldProblems } from '@/domain/plan/field-problems';
import type { Format } from '@/i18n/use-format';
import { rateIn } from './editor-values';
import type { Reading } from './read-values';

const SIZING_INPUTS: readonly Place[] = ['entry', 'stop', 'rate', 'riskPct'];
const SCREEN_ORDER: readonly Place[] = ['ticker', 'priceCurrency', ...SIZING_INPUTS, 'quantity'];

function rankOf({ place }: FieldProblem): number {
  const rank = SCREEN_ORDER.indexOf(place);
  return rank < 0 ? SCREEN_ORDER.length : rank;
}

/** Everything that blocks Save, worded, from the top of the screen down. */
export function problemsOf({ values, draft, pair, problems }: Reading, format: Format): FieldProblem[] {
  const typed = {
    ...values,
    fractionalShares: draft.fractionalShares,
    rate: rateIn(values.rate, pair, format.locale),
    riskPct: values.quantity === null ? values.riskPct : undefined,
  };
  const found = fieldProblems(problems, typed, format);
  if (values.priceCurrency === null) {
    const message = t`Choose the currency that the prices are in`;
    found.push({ place: 'priceCurrency', code: 'required', message, isUntouched: true });
  }
  return found.sort((a, b) => rankOf(a) - rankOf(b));
}

/** Half-typed prices pass through all sorts of sizes, which are not worth a remark. */
export function isSizeUnsettled(typing: InputName | null): boolean {
  return typing !== null && SIZING_INPUTS.includes(typing);
}

function isBeingTyped({ place, code }: FieldProblem, typing: InputName | null): boolean {
  if (place === 'quantity' || code === 'riskOutOfRange') return isSizeUnsettled(typing);
  if (place === 'weights') return typing?.startsWith('weight') ?? false;
  const dependsOnLevels = place.startsWith('r-') && (typing === 'entry' || typing === 'stop');
  const dependsOnEntry = code === 'stopWrongSide' || code === 'stopAtEntry' || code === 'targetWrongSide';
  return place === typing || dependsOnLevels || (dependsOnEntry && typing === 'entry');
}

export function problemsToShow(
  problems: readonly FieldProblem[],
  typing: InputName | null,
  triedToSave: boolean,
): FieldProblem[] {
  return problems.filter(
    (problem) => (triedToSave || !problem.isUntouched) && !isBeingTyped(problem, typing),
  );
}

/** The one message that offers the other direction, if that would put every level right. */
export function flipPlace(problems: readonly FieldProblem[], { values, draft }: Reading): Place | undefined {
  // A target given in R turns round with the direction.
  const prices = draft.targets
    .filter((_, index) => values.targets[index]!.r === null)
    .map(({ price }) => price);
  if (!fitsOtherDirection(draft, prices)) return undefined;
  return problems.find(
    ({ place, code }) =>
      code === 'stopWrongSide' || (code === 'targetWrongSide' && place.startsWith('price')),
  )?.place;
}
