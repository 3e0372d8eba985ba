import { rawTimeZones } from '@vvo/tzdb';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';

/** Returns picker options for every country that has a numbering plan. */
export function getCountryOptions() {
  const namesByCode = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));
  return [...namesByCode]
    .filter(([code]) => isSupportedCountry(code))
    .map(([code, name]) => ({
      value: code,
      label: name,
      description: `+${getCountryCallingCode(code)}`,
    }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
}
