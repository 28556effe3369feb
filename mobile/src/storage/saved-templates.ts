import { type LadderShape, ladderTemplateSchema } from '@journal/core';
import { z } from 'zod';
import { definePreference } from './preferences';

export const savedTemplates = definePreference('ladder-templates', z.array(ladderTemplateSchema), []);

export function defaultShape(): LadderShape | null {
  return savedTemplates.get().find((template) => template.isDefault)?.shape ?? null;
}
