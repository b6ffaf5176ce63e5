import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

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

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? 'en';
}

/** The device's own variety of the app's language, such as es-UY, for money and dates. */
export function localeFor(language: string): string {
  return getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  lng: deviceLanguage(),
  initAsync: false,
  // React renders these as text. Values are never read as templates.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
