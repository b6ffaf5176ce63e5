import { INPUT_PROBLEMS } from '@shared/inputProblems';
import { type Language, LANGUAGES } from '@shared/language';

import { account } from './areas/account';
import { booking } from './areas/booking';
import { common } from './areas/common';
import { feedback } from './areas/feedback';
import { history } from './areas/history';
import { home } from './areas/home';
import { payment } from './areas/payment';
import { trip } from './areas/trip';

const AREAS = { common, problem: INPUT_PROBLEMS, account, home, booking, trip, payment, history, feedback };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}

export function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(AREAS).map(([name, area]) => [name, area[language]]));
}

export const RESOURCES = Object.fromEntries(
  LANGUAGES.map((language) => [language, { translation: textsIn(language) }]),
);
