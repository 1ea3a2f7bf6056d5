import type { Schemas } from '@/api/types';

export interface Region {
  country: string;
  currency: string;
  timeZone: string;
}

/** What follows from a country. A time zone that would be a guess stays empty. */
export function suggestRegion(
  country: Schemas['CountryOption'] | undefined,
  deviceTimeZone: string,
): Region {
  const timeZoneIds = country?.timeZoneIds ?? [];
  const timeZone =
    timeZoneIds.length === 1 ? timeZoneIds[0] : timeZoneIds.find(id => id === deviceTimeZone);
  return {
    country: country?.code ?? '',
    currency: country?.currencyCodes[0] ?? '',
    timeZone: timeZone ?? '',
  };
}
