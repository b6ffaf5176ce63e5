import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { RefusalBody } from '@shared/contract/fields';
import { isInputProblem } from '@shared/inputProblems';

/** The API refused a call, gave no answer, or its caller signed out. A write with no answer may still have happened. */
export type Failure =
  ({ kind: 'refused'; status: number } & RefusalBody) | { kind: 'unanswered' } | { kind: 'abandoned' };

/** The refusal behind any error that a query or mutation gave, if it was one. */
export function refusalIn(error: unknown): Extract<Failure, { kind: 'refused' }> | null {
  const failure = error as Failure | undefined;
  return failure?.kind === 'refused' ? failure : null;
}

export function isUnanswered(error: unknown): boolean {
  return (error as Failure | undefined)?.kind === 'unanswered';
}

/** For a write that is safe to repeat: after a lost answer, sending again is how the server is asked. */
export async function repeatIfUnanswered<Result extends { error?: unknown }>(
  send: () => Promise<Result>,
): Promise<Result> {
  const first = await send();
  return isUnanswered(first.error) ? send() : first;
}

export function describeFailure(error: unknown, t: TFunction): string {
  return refusalIn(error)?.message ?? t(isUnanswered(error) ? 'common.offline' : 'common.failed');
}

/** What is wrong with a form field, by the same schema that the server checks it with. */
export function describeProblem(schema: z.ZodType, value: unknown, t: TFunction): string | undefined {
  const message = schema.safeParse(value).error?.issues[0]?.message;
  if (message === undefined) return undefined;
  return isInputProblem(message) ? t(`problem.${message}`) : t('common.failed');
}
