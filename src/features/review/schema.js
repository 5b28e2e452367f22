import { object } from 'yup';
import { TEXT_LIMITS } from '../../domain/text';
import { createTextRule } from '../../domain/validation';

export const reviewSchema = object({ note: createTextRule(TEXT_LIMITS.note) });
