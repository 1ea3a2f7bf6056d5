// Hermes throws on a zone that the phone's system does not list. Older systems list these zones
// only under their former names, which every newer system still accepts.
const FORMER_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** The name of `timeZone` to pass to `Intl` or to a native picker. */
export function getPortableTimeZone(timeZone: string | undefined): string | undefined {
  return timeZone && (FORMER_NAMES[timeZone] ?? timeZone);
}

/** The name of `timeZone` that the server lists and the user reads. */
export function getCanonicalTimeZone(timeZone: string): string {
  return Object.keys(FORMER_NAMES).find(name => FORMER_NAMES[name] === timeZone) ?? timeZone;
}
