import { z } from 'zod';

import { INPUT_PROBLEMS, isInputProblem } from '@shared/inputProblems';

import { invalidInput, type Wording } from '../refusal';

const spanish = z.locales.es().localeError;

/** Checks `input`, and refuses it by naming the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const message = issue?.message ?? '';
  const wording: Wording = isInputProblem(message)
    ? { en: INPUT_PROBLEMS.en[message], es: INPUT_PROBLEMS.es[message] }
    : { en: message, es: schema.safeParse(input, { error: spanish }).error?.issues[0]?.message ?? message };
  throw invalidInput(issue?.path.join('.') || 'body', wording);
}
