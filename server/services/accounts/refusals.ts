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

export function tooManyCodes(retryAfterSec: number): Refusal {
  const minutes = Math.ceil(retryAfterSec / 60);
  const en = `Too many codes have been asked for. Try again in ${minutes} min.`;
  const es = `Se han pedido demasiados códigos. Inténtalo de nuevo en ${minutes} min.`;
  return new Refusal(429, 'too_many_codes', { en, es }, { retryAfterSec });
}

export function facebookOff(): Refusal {
  return new Refusal(422, 'facebook_off', {
    en: 'Facebook sign-in is not offered here. Use your mobile number.',
    es: 'El acceso con Facebook no está disponible aquí. Usa tu número de móvil.',
  });
}

export function facebookRefused(): Refusal {
  return new Refusal(401, 'facebook_refused', {
    en: 'Facebook did not confirm who you are. Try again.',
    es: 'Facebook no confirmó tu identidad. Inténtalo de nuevo.',
  });
}

export function facebookFailed(): Refusal {
  return new Refusal(503, 'facebook_failed', {
    en: 'We could not reach Facebook. Try again, or use your mobile number.',
    es: 'No pudimos conectar con Facebook. Reintenta o usa tu número de móvil.',
  });
}

export function badPhoto(maxMegapixels: number): Refusal {
  const en = `Choose a JPEG, PNG or WebP photo of up to ${maxMegapixels} megapixels.`;
  const es = `Elige una foto JPEG, PNG o WebP de hasta ${maxMegapixels} megapíxeles.`;
  return new Refusal(400, 'bad_photo', { en, es }, { field: 'photo' });
}

/** What stops a booking also stops a deletion, under the same code. */
export function deletionMustWait({ status, code, details }: Refusal): Refusal {
  const wording =
    code === 'unpaid_trip'
      ? {
          en: 'Pay for your last trip before deleting your account.',
          es: 'Paga tu último viaje antes de eliminar tu cuenta.',
        }
      : {
          en: 'Finish or cancel your trip before deleting your account.',
          es: 'Termina o cancela tu viaje antes de eliminar tu cuenta.',
        };
  return new Refusal(status, code, wording, details);
}
