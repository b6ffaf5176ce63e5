import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Brackets, spaces, and the invisible direction marks that come with a number copied from a contact. */
const DECORATION = /[()\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The E.164 form of a number as a person typed it, or null if no phone could have it. */
export function toE164(typed: string, country?: CountryCode): string | null {
  const bare = typed.normalize('NFKC').replace(DECORATION, '');
  const phone = parsePhoneNumberFromString(bare, { defaultCountry: country, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

/** Such as "+61 412 345 678". */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
