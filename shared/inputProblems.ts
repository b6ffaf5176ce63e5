import type { Language } from './language';

const en = {
  badCharacters: 'This contains characters that cannot be saved.',
  phone: 'Enter a valid mobile number with its country code.',
  code: 'Enter the 6 digits of the code.',
  name: 'Enter a name of 2 to 50 characters.',
  email: 'Enter a valid e-mail address.',
  money: 'Enter an amount with at most two decimals, such as 18.00.',
  reason: 'Give a reason of up to 200 characters.',
  comment: 'Keep the comment to 300 characters.',
  message: 'Write between 10 and 1000 characters.',
  reply: 'Write between 1 and 1000 characters.',
  label: 'Use between 1 and 200 characters.',
  number: 'Enter a number.',
};

export type InputProblem = keyof typeof en;

const es: Record<InputProblem, string> = {
  badCharacters: 'Contiene caracteres que no se pueden guardar.',
  phone: 'Introduce un número de móvil válido con su prefijo de país.',
  code: 'Introduce los 6 dígitos del código.',
  name: 'Introduce un nombre de 2 a 50 caracteres.',
  email: 'Introduce un correo electrónico válido.',
  money: 'Introduce un importe con dos decimales como máximo, por ejemplo 18.00.',
  reason: 'Indica un motivo de hasta 200 caracteres.',
  comment: 'El comentario admite hasta 300 caracteres.',
  message: 'Escribe entre 10 y 1000 caracteres.',
  reply: 'Escribe entre 1 y 1000 caracteres.',
  label: 'Usa entre 1 y 200 caracteres.',
  number: 'Introduce un número.',
};

/** A field's schema fails with one of these keys as its message; forms and the server both word it from here. */
export const INPUT_PROBLEMS: Record<Language, Record<InputProblem, string>> = { en, es };

export function isInputProblem(message: string): message is InputProblem {
  return Object.hasOwn(en, message);
}
