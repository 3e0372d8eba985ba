import { rawTimeZones } from '@vvo/tzdb';

const getCityName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/** Returns the catalogue entry that covers `timeZone`, which may be an alias. */
function findTimeZone(timeZone) {
  return (
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone))
  );
}

/** Returns the phone's time zone under its current IANA name, or `UTC` if it is unknown. */
export function getDeviceTimeZone() {
  return findTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone)?.name ?? 'UTC';
}

/** `Pacific Time` for `America/Los_Angeles`. */
export function getTimeZoneName(timeZone) {
  return findTimeZone(timeZone)?.alternativeName ?? timeZone;
}

/** Returns picker options for every time zone, including `selectedTimeZone` if it is an alias. */
export function getTimeZoneOptions(selectedTimeZone) {
  const options = rawTimeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: `${getCityName(name)} (${alternativeName})`,
    description: [countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
  }));
  if (selectedTimeZone && !options.some(({ value }) => value === selectedTimeZone)) {
    options.push({ value: selectedTimeZone, label: getCityName(selectedTimeZone) });
  }
  return options.sort((first, second) => (first.label < second.label ? -1 : 1));
}
