import type { PlanProblem } from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordAmountProblem } from '@/components';
import { withoutRUnit } from '@/domain/ladder/typed-target';
import { wordPlanProblem } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import type { Reading } from './read-values';

export type InputName =
  'ticker' | 'entry' | 'stop' | 'riskPct' | 'thesis' | `${'price' | 'r' | 'weight'}-${number}`;

/** Where a message is shown: under an input, or with the figure that it is about. */
export type Place = InputName | 'quantity' | 'weights';

export interface Fault {
  place: Place;
  code: PlanProblem['code'];
  message: string;
  /** Nothing has been typed there, so it is no mistake until Save is tapped. */
  isUntouched: boolean;
}

const SIZING_INPUTS: readonly Place[] = ['entry', 'stop', 'riskPct'];
const SCREEN_ORDER: readonly PlanProblem['field'][] = ['ticker', 'entry', 'stop', 'riskPct', 'quantity'];

/** The place of a problem, and the text there if it is one field's. */
function locate(problem: PlanProblem, { values }: Reading): { place: Place; text?: string } {
  switch (problem.field) {
    case 'accountSize':
    case 'quantity':
      return { place: 'quantity' };
    case 'targets':
      return { place: 'weights' };
    case 'targetWeight':
      return { place: `weight-${problem.index}`, text: values.targets[problem.index]!.weight };
    case 'targetPrice': {
      const { price, r } = values.targets[problem.index]!;
      return r === null
        ? { place: `price-${problem.index}`, text: price }
        : { place: `r-${problem.index}`, text: withoutRUnit(r) };
    }
    default:
      return { place: problem.field, text: values[problem.field] };
  }
}

function faultOf(problem: PlanProblem, reading: Reading, format: Format): Fault | null {
  const { place, text } = locate(problem, reading);
  const isUntouched =
    text?.trim() === '' ||
    (place === 'weights' && reading.values.targets.some(({ weight }) => weight === ''));
  const fault = { place, code: problem.code, isUntouched };
  if (problem.code !== 'required' || text === undefined || isUntouched) {
    return { ...fault, message: wordPlanProblem(problem, reading.values, format) };
  }
  const amount = format.read(text);
  if (!amount.ok) return { ...fault, message: wordAmountProblem(amount, format.locale) };
  // A readable R that gives no price. Without valid levels, the entry or the stop has the message.
  if (!reading.levels) return null;
  const isShort = reading.values.direction === 'short';
  return { ...fault, message: isShort ? t`That R takes the price to 0 or below` : t`That R is too large` };
}

/** Everything that blocks Save, worded, from the top of the screen down. */
export function faultsOf(reading: Reading, format: Format): Fault[] {
  const rank = ({ field }: PlanProblem) => {
    const place = SCREEN_ORDER.indexOf(field);
    return place < 0 ? SCREEN_ORDER.length : place;
  };
  return [...reading.problems]
    .sort((a, b) => rank(a) - rank(b))
    .flatMap((problem) => faultOf(problem, reading, format) ?? []);
}

/** Half-typed prices pass through all sorts of sizes, which are not worth a remark. */
export function isSizeUnsettled(typing: InputName | null): boolean {
  return typing !== null && SIZING_INPUTS.includes(typing);
}

function isBeingTyped({ place, code }: Fault, typing: InputName | null): boolean {
  if (place === 'quantity') return isSizeUnsettled(typing);
  if (place === 'weights') return typing?.startsWith('weight') ?? false;
  const dependsOnEntry = code === 'stopWrongSide' || code === 'stopAtEntry' || code === 'targetWrongSide';
  return place === typing || (dependsOnEntry && typing === 'entry');
}

export function faultsToShow(
  faults: readonly Fault[],
  typing: InputName | null,
  triedToSave: boolean,
): Fault[] {
  return faults.filter((fault) => (triedToSave || !fault.isUntouched) && !isBeingTyped(fault, typing));
}

export function messageAt(faults: readonly Fault[], ...places: Place[]): string | undefined {
  return faults.find(({ place }) => places.includes(place))?.message;
}

/** The one message that offers to flip the direction. */
export function flipPlace(faults: readonly Fault[]): Place | undefined {
  return faults.find(({ code }) => code === 'stopWrongSide' || code === 'targetWrongSide')?.place;
}
