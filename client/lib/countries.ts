import { getLocales } from 'expo-localization';
import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import { type CountryCode, getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';

export interface Country {
  code: CountryCode;
  name: string;
  /** Such as "+598". */
  prefix: string;
}

const NAMES: Record<string, Record<string, string | string[]>> = { en: english.countries, es: spanish.countries };

/** The list gives these a formal name first, and the everyday one second. */
const KNOWN_BY_SECOND_NAME: CountryCode[] = ['CN', 'RU', 'TW', 'US'];

const namesOf = (code: CountryCode, language: string): string[] => [NAMES[language]?.[code] ?? []].flat();

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function countryOf(code: CountryCode, language: string): Country {
  const [first = code, second = first] = namesOf(code, language);
  return {
    code,
    name: KNOWN_BY_SECOND_NAME.includes(code) ? second : first,
    prefix: `+${getCountryCallingCode(code)}`,
  };
}

export function deviceCountry(): CountryCode {
  const regions = getLocales().map(({ regionCode }) => regionCode ?? '');
  return regions.find((region) => isSupportedCountry(region)) ?? 'US';
}

/** Matches a name in either language, an ISO code or a calling code. Whole matches come first, then beginnings. */
export function findCountries(search: string, language: string, chosen: CountryCode): Country[] {
  const wanted = fold(search.trim()).replace(/^(\+|00)\s*/, '');
  const closeness = ({ code, prefix }: Country): number => {
    const terms = [code, prefix.slice(1), ...Object.keys(NAMES).flatMap((each) => namesOf(code, each))].map(fold);
    if (terms.includes(wanted)) return 3;
    if (terms.some((term) => term.startsWith(wanted))) return 2;
    return terms.some((term) => term.includes(` ${wanted}`)) ? 1 : 0;
  };
  return getCountries()
    .filter((code) => namesOf(code, language).length > 0)
    .map((code) => countryOf(code, language))
    .map((country) => ({
      country,
      closeness: closeness(country),
      order: country.code === chosen ? '' : fold(country.name),
    }))
    .filter((match) => match.closeness > 0)
    .sort((a, b) => b.closeness - a.closeness || (a.order < b.order ? -1 : 1))
    .map((match) => match.country);
}
