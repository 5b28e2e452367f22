import { object } from 'yup';
import { TEXT_LIMITS } from '../../domain/text';
import { createRequiredTextRule } from '../../domain/validation';

export const replySchema = object({
  reply: createRequiredTextRule(TEXT_LIMITS.line, 'situation:replyRequired'),
});
