import { number, object } from 'yup';
import { TEXT_LIMITS } from '../../domain/text';
import { createRequiredTextRule, createTextRule } from '../../domain/validation';

export const objectionSchema = object({
  customerLine: createRequiredTextRule(TEXT_LIMITS.line, 'objections:editor.objectionRequired'),
  reply: createTextRule(TEXT_LIMITS.line),
  phase: number(),
});
