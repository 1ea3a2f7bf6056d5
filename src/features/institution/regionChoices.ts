import type { Option } from '@/components';
import type { RegionOptions } from '@/hooks/api/useInstitutionSettings';

import type { Region } from './regionDefaults';

export type RegionChoices = Record<keyof Region, Option<string>[]>;

const collator = new Intl.Collator('en');

export function buildRegionChoices({
  countries,
  currencies,
  timeZones,
}: RegionOptions): RegionChoices {
  return {
    country: sortByLabel(countries.map(({ code, name }) => ({ value: code, label: name }))),
    currency: sortByLabel(
      currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
    ),
    timeZone: sortByLabel(
      timeZones.map(({ id, city, countryName }) => ({
        value: id,
        label: city,
        description: countryName,
      })),
    ),
  };
}

function sortByLabel(options: Option<string>[]): Option<string>[] {
  return options.sort((first, second) => collator.compare(first.label, second.label));
}
