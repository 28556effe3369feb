import { z } from 'zod';
import { type Decimal, exact, fitsDigitLimits, positiveAmountSchema, roundTo } from '../amounts';
import { MAX_TARGETS, type TargetDraft, isPositive, levelInR, targetProblems } from '../plan';
import type { RiskLevels } from './prices';

export const MAX_TEMPLATES = 20;
export const MAX_TEMPLATE_NAME_LENGTH = 30;

const R_PLACES = 2;

/** Targets in R and weight, nearest first, which fit any entry and stop. */
const ladderShapeSchema = z
  .array(z.object({ r: positiveAmountSchema, weightPct: positiveAmountSchema }))
  .min(1)
  .max(MAX_TARGETS);
export type LadderShape = z.infer<typeof ladderShapeSchema>;

export const ladderTemplateSchema = z.object({
  name: z.string().min(1).max(MAX_TEMPLATE_NAME_LENGTH),
  shape: ladderShapeSchema,
  isDefault: z.boolean(),
});
export type LadderTemplate = z.infer<typeof ladderTemplateSchema>;

const shapeOf = (...rungs: [r: number, weightPct: number][]): LadderShape =>
  rungs.map(([r, weightPct]) => ({ r: String(r), weightPct: String(weightPct) }));

/** Round numbers to start from. They have no names, since a name would recommend one. */
export const STARTER_SHAPES: readonly LadderShape[] = [
  shapeOf([2, 100]),
  shapeOf([1, 50], [2, 50]),
  shapeOf([1, 50], [2, 30], [3, 20]),
  shapeOf([2, 40], [3, 30], [5, 30]),
  shapeOf([1, 25], [2, 25], [3, 25], [4, 25]),
];

/** A target as it was given. `r` is null where that was as a price. */
export interface GivenTarget extends TargetDraft {
  r: Decimal | null;
}

export type ShapeProblem = 'needsLevels' | 'targetInvalid' | 'weightsInvalid';

/** An R that was typed is kept as typed, since the price that it gave may have been rounded to cents. */
export function ladderShapeOf(
  targets: readonly GivenTarget[],
  levels: RiskLevels | null,
): LadderShape | ShapeProblem {
  if (!levels && targets.some(({ r, price }) => r === null && price !== null)) return 'needsLevels';
  const rungs = targets.map(({ r, price, weightPct }) => ({
    r: r ?? (levels && price !== null ? roundTo(levelInR(levels, price), R_PLACES) : null),
    weightPct,
  }));
  if (!rungs.every(({ r }) => isPositive(r) && fitsDigitLimits(r))) return 'targetInvalid';
  const asPrices = rungs.map(({ r, weightPct }) => ({ price: r, weightPct }));
  if (targetProblems('long', null, asPrices).length > 0) return 'weightsInvalid';
  return (rungs as LadderShape).sort((a, b) => exact(a.r).comparedTo(b.r) ?? 0);
}

export type TemplateProblem = 'nameRequired' | 'nameTooLong' | 'nameTaken' | 'tooManyTemplates';

export function templateProblem(saved: readonly LadderTemplate[], typedName: string): TemplateProblem | null {
  const name = typedName.trim();
  if (name === '') return 'nameRequired';
  if (name.length > MAX_TEMPLATE_NAME_LENGTH) return 'nameTooLong';
  if (saved.some((template) => template.name.toLowerCase() === name.toLowerCase())) return 'nameTaken';
  return saved.length >= MAX_TEMPLATES ? 'tooManyTemplates' : null;
}

/** At most one template is the default; null leaves none. */
export function withDefaultTemplate(saved: readonly LadderTemplate[], name: string | null): LadderTemplate[] {
  return saved.map((template) => ({ ...template, isDefault: template.name === name }));
}

/** The imported templates that can join the saved ones. None replaces a saved one, or its place as the default. */
export function templatesNewTo(
  saved: readonly LadderTemplate[],
  imported: readonly LadderTemplate[],
): LadderTemplate[] {
  const all = [...saved];
  for (const template of imported) {
    if (templateProblem(all, template.name)) continue;
    const isDefault = template.isDefault && !all.some((held) => held.isDefault);
    all.push({ ...template, name: template.name.trim(), isDefault });
  }
  return all.slice(saved.length);
}
