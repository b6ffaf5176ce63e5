import type { ErrorRequestHandler } from 'express';

import { isOutage } from '../db/postgres';
import type { Logger } from '../logger';
import { Refusal, unavailable } from '../refusal';
import { languageOf } from './language';

/** Express and its body parsers report a bad request as an error with a status. */
function fromExpress(error: unknown): Refusal | null {
  const { status = 500, limit } = error as { status?: number; limit?: number };
  if (status === 413) {
    return new Refusal(413, 'too_large', {
      en: `That is too large: the limit is ${limit} bytes.`,
      es: `Es demasiado grande: el límite es de ${limit} bytes.`,
    });
  }
  if (status < 400 || status >= 500) return null;
  return new Refusal(400, 'malformed', {
    en: 'The address is badly encoded, or the body is not valid JSON.',
    es: 'La dirección está mal codificada o el cuerpo no es JSON válido.',
  });
}

const SERVER_ERROR = new Refusal(500, 'server_error', {
  en: 'Something went wrong on our side. Try again.',
  es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
});

export function sendRefusals(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const foreseen = error instanceof Refusal ? error : fromExpress(error);
    if (!foreseen) logger.error({ error, route: request.route?.path }, 'A request failed');
    const refusal = foreseen ?? (isOutage(error) ? unavailable() : SERVER_ERROR);
    if (refusal.details.retryAfterSec) response.setHeader('Retry-After', refusal.details.retryAfterSec);
    response
      .status(refusal.status)
      .json({ code: refusal.code, message: refusal.wording[languageOf(request)], ...refusal.details });
  };
}
