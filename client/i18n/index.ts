import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES } from '@shared/language';

import { RESOURCES } from './allTexts';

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
  resources: RESOURCES,
  lng: deviceLanguage(),
  initAsync: false,
  // React renders these as text. Values are never read as templates.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
