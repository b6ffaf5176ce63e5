import type { Language } from '@shared/language';

export type Wording = Record<Language, string>;

/** A "no" with a reason. Thrown by services, and sent as `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly details: Record<string, string | number> = {},
  ) {
    super(wording.en);
  }
}

/** Also the answer for somebody else's record, so that ids reveal nothing. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', { en: 'We could not find that.', es: 'No encontramos lo que buscas.' });
}

export function unauthorized(): Refusal {
  return new Refusal(401, 'unauthorized', { en: 'Please sign in again.', es: 'Vuelve a iniciar sesión.' });
}

export function invalidInput(field: string, problem: Wording): Refusal {
  return new Refusal(400, 'invalid_input', { en: `${field}: ${problem.en}`, es: `${field}: ${problem.es}` }, { field });
}

export function tooManyRequests(retryAfterSec: number): Refusal {
  return new Refusal(
    429,
    'too_many_requests',
    {
      en: `Too many requests. Try again in ${retryAfterSec} s.`,
      es: `Demasiadas solicitudes. Inténtalo de nuevo en ${retryAfterSec} s.`,
    },
    { retryAfterSec },
  );
}

export function unavailable(): Refusal {
  return new Refusal(503, 'unavailable', {
    en: 'The service is unavailable. Try again in a moment.',
    es: 'El servicio no está disponible. Inténtalo de nuevo en un momento.',
  });
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}
