import { type PlanProblem, signOf } from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordAmountProblem } from '@/components';
import type { Format } from '@/i18n/use-format';
import { wordRateProblem } from '../currency/rate-words';
import type { TypedRate } from '../currency/typed-rate';
import { type TypedTarget, withoutRUnit } from '../ladder/typed-target';
import { type Subject, wordPlanProblem } from './problem-words';

export type InputName =
  'ticker' | 'entry' | 'stop' | 'rate' | 'riskPct' | 'thesis' | `${'price' | 'r' | 'weight'}-${number}`;

/** Where a message is shown: under an input, or with the figure that it is about. */
export type Place = InputName | 'priceCurrency' | 'quantity' | 'weights';

/** The text of whichever of a plan's fields a form has. */
export interface TypedPlan
  extends Subject, Partial<Record<'ticker' | 'entry' | 'stop' | 'riskPct' | 'thesis', string>> {
  rate?: TypedRate;
  targets?: readonly TypedTarget[];
}

export interface FieldProblem {
  place: Place;
  code: PlanProblem['code'];
  message: string;
  /** Nothing has been typed there, so it is no mistake until Save is tapped. */
  isUntouched: boolean;
}

/** The place of a problem, and the text there if it is one field's. */
function locate(problem: PlanProblem, typed: TypedPlan): { place: Place; text?: string } {
  switch (problem.field) {
    case 'accountSize':
    case 'quantity':
      return { place: 'quantity' };
    case 'targets':
      return { place: 'weights', text: typed.targets?.find(({ weight }) => weight === '')?.weight };
    case 'rate':
      return { place: 'rate', text: typed.rate?.text };
    case 'targetWeight':
      return { place: `weight-${problem.index}`, text: typed.targets?.[problem.index]?.weight };
    case 'targetPrice': {
      const { price, r = null } = typed.targets?.[problem.index] ?? {};
      return r === null
        ? { place: `price-${problem.index}`, text: price }
        : { place: `r-${problem.index}`, text: withoutRUnit(r) };
    }
    default:
      return { place: problem.field, text: typed[problem.field] };
  }
}

/** Why an R that can be read gives no target. */
function wordUselessR(r: string, problem: PlanProblem, typed: TypedPlan): string {
  if (signOf(r) === 0) return t`R must be above 0`;
  if (problem.code === 'targetWrongSide') return t`That R is too small to move the price from the entry`;
  return typed.direction === 'short' ? t`That R takes the price to 0 or below` : t`That R is too large`;
}

/** Puts each of core's problems with its field, in words. To core, text that cannot be read is only missing. */
export function fieldProblems(
  problems: readonly PlanProblem[],
  typed: TypedPlan,
  format: Format,
): FieldProblem[] {
  const lacksLevels = problems.some(
    ({ field, code }) => field === 'entry' || (field === 'stop' && code !== 'stopPastTarget'),
  );
  return problems.flatMap((problem) => {
    const { place, text } = locate(problem, typed);
    const isUntouched = text?.trim() === '';
    const found = (message: string): FieldProblem => ({ place, code: problem.code, message, isUntouched });
    const isAmount = problem.field !== 'ticker' && problem.field !== 'thesis';
    if (text !== undefined && !isUntouched && isAmount) {
      if (typed.rate && place === 'rate') return found(wordRateProblem(typed.rate, format));
      const amount = format.read(text);
      if (!amount.ok) return found(wordAmountProblem(amount, format.locale));
      // Without valid levels no R gives a price, and the entry or the stop has the message.
      if (place.startsWith('r-')) return lacksLevels ? [] : found(wordUselessR(amount.value, problem, typed));
    }
    return found(wordPlanProblem(problem, typed, format));
  });
}

export function messageAt(problems: readonly FieldProblem[], ...places: Place[]): string | undefined {
  return problems.find(({ place }) => places.includes(place))?.message;
}
