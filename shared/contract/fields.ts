import { z } from 'zod';

import { toMoney } from '../fare';
import type { InputProblem } from '../inputProblems';

/** Typed so that a schema can only fail with a key that has wording. */
export function problem(key: InputProblem): { error: InputProblem } {
  return { error: key };
}

/** NUL and unpaired surrogates: PostgreSQL can store neither. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text from a person: trimmed, in one Unicode form, and counted in characters rather than UTF-16 units. */
export function text(min: number, max: number, key: InputProblem): z.ZodString {
  return z
    .string(problem(key))
    .trim()
    .normalize('NFC')
    .refine((value) => !UNSTORABLE.test(value), problem('badCharacters'))
    .refine((value) => {
      const length = Array.from(value).length;
      return length >= min && length <= max;
    }, problem(key))
    .meta({ minLength: min, maxLength: max });
}

/** A number in a query string. `z.coerce` alone would read an empty value as 0. */
export function queryNumber(range: z.ZodNumber): z.ZodType<number, string | number> {
  return z
    .union([z.number(), z.string().trim().min(1, problem('number'))], problem('number'))
    .transform(Number)
    .pipe(range);
}

export const queryFlag = z.enum(['true', 'false']).transform((value) => value === 'true');

export const MAX_LABEL_LENGTH = 200;
export const label = text(1, MAX_LABEL_LENGTH, 'label');
export const timestamp = z.iso.datetime();
export const money = z.string().regex(/^\d+\.\d{2}$/);

export const moneyInput = z
  .union([z.string(), z.number()], problem('money'))
  .transform((value) => String(value).trim())
  .pipe(z.string().regex(/^\d{1,9}(\.\d{1,2})?$/, problem('money')))
  .transform(toMoney);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const latLng = z.object({ lat: latitude, lng: longitude });
export const latLngQuery = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const place = latLng.extend({ label });
export type Place = z.output<typeof place>;

export const paymentMethod = z.enum(['cash', 'card']);
export type PaymentMethod = z.output<typeof paymentMethod>;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryNumber(z.number().int().min(1).max(100)).optional(),
});

export const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  retryAfterSec: z.number().optional(),
  tripId: z.string().optional(),
  estFare: money.optional(),
  cancelFee: money.optional(),
});
export type RefusalBody = z.output<typeof refusal>;
