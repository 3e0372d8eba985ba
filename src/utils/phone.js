import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/**
 * Formats an E.164 number: nationally when it shares the calling code of `country` (the
 * organisation's ISO 3166 code), otherwise internationally.
 */
export function formatPhone(phone, country) {
  const phoneNumber = phone ? parsePhoneNumberFromString(phone) : undefined;
  if (!phoneNumber) {
    return phone ?? '';
  }
  const isNational =
    isSupportedCountry(country) &&
    getCountryCallingCode(country) === phoneNumber.countryCallingCode;
  return isNational ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

/** Tells whether `text` has the length of a phone number, read as dialled from `country`. */
export function isPossiblePhone(text, country) {
  return parsePhoneNumberFromString(text, country)?.isPossible() ?? false;
}
