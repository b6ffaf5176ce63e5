import { z } from 'zod';

import { StartupError } from '../startupError';

export type Environment = Record<string, string | undefined>;

export function numberBetween(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a number from ${min} to ${max}`).min(min).max(max);
}

export function wholeNumberUpTo(max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a whole number from 0 to ${max}`).int().min(0).max(max);
}

export function oneOf<const Choices extends readonly string[]>(...choices: Choices): z.ZodType<Choices[number]> {
  const choice = z.enum(choices, `must be one of: ${choices.join(', ')}`);
  return z.string().toLowerCase().pipe(choice);
}

export function webAddress(rule: string): z.ZodURL {
  return z.url({ protocol: /^https?$/, error: rule, abort: true });
}

/** A scheme, a host and perhaps a port. */
export function origin(rule: string): z.ZodType<string, string> {
  return webAddress(rule)
    .transform((address) => new URL(address))
    .refine((url) => url.href === `${url.origin}/`, rule)
    .transform((url) => url.origin);
}

export const commaList = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** A blank variable counts as unset. */
export function givenIn(environment: Environment): Environment {
  const trimmed = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}

/** Names every setting at fault at once. It never repeats a value, which may be a secret. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = givenIn(environment);
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : `is missing: it ${message}`}.`;
  });
  throw new StartupError(['Cannot start:', ...new Set(faults), 'docs/running.md describes every setting.'].join('\n'));
}
