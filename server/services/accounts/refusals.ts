import { Refusal } from '../../refusal';

export function numberLocked(retryAfterSec: number): Refusal {
  const minutes = Math.ceil(retryAfterSec / 60);
  const en = `Too many wrong codes. Try again in ${minutes} min.`;
  const es = `Demasiados códigos incorrectos. Inténtalo de nuevo en ${minutes} min.`;
  return new Refusal(429, 'locked', { en, es }, { retryAfterSec });
}

export function codeAlreadySent(retryAfterSec: number): Refusal {
  const en = `A code was just sent. You can ask for another in ${retryAfterSec} s.`;
  const es = `Acabamos de enviar un código. Puedes pedir otro en ${retryAfterSec} s.`;
  return new Refusal(429, 'code_already_sent', { en, es }, { retryAfterSec });
}

export function wrongCode(attemptsLeft: number): Refusal {
  const en = `That code is not right. Tries left: ${attemptsLeft}.`;
  const es = `El código no es correcto. Intentos restantes: ${attemptsLeft}.`;
  return new Refusal(400, 'wrong_code', { en, es }, { field: 'code', attemptsLeft });
}

export function codeExpired(attemptsLeft: number): Refusal {
  const en = 'That code has expired. Ask for a new one.';
  const es = 'El código ha caducado. Pide uno nuevo.';
  return new Refusal(400, 'code_expired', { en, es }, { field: 'code', attemptsLeft });
}

export function smsFailed(): Refusal {
  return new Refusal(503, 'sms_failed', {
    en: 'We could not send the code. Check the number and try again.',
    es: 'No pudimos enviar el código. Revisa el número e inténtalo de nuevo.',
  });
}
