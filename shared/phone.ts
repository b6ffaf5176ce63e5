import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a number as a person typed it, or null if no phone could have it. */
export function toE164(typed: string, country?: CountryCode): string | null {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: country, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}
