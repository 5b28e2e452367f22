import { object, string } from 'yup';
import { MIN_SUMMARY_LENGTH } from '../../domain/product';
import { hasTokens } from '../../domain/recite';
import { countCharacters, TEXT_LIMITS } from '../../domain/text';
import { createRequiredTextRule, createTextRule } from '../../domain/validation';

export const productSchema = object({
  name: createRequiredTextRule(TEXT_LIMITS.title, 'products:editor.nameRequired'),
  description: createTextRule(TEXT_LIMITS.note),
});

export const summarySchema = object({
  summary: createTextRule(TEXT_LIMITS.note)
    .test(
      'min-length',
      ({ value }) => ({
        key: 'products:summary.tooShort',
        values: { minLength: MIN_SUMMARY_LENGTH, length: countCharacters(value) },
      }),
      value => countCharacters(value) >= MIN_SUMMARY_LENGTH,
    )
    .test('has-tokens', { key: 'products:summary.noWords' }, hasTokens),
});

export const recitalSchema = object({
  recital: string().trim().required({ key: 'products:recite.required' }),
});
