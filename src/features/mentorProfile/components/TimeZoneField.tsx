import { type ReactElement, useMemo } from 'react';

import { SelectField } from '@/components';
import { useRegionOptions } from '@/hooks/api/useInstitutionSettings';
import { formatTimeZone, getDeviceTimeZone } from '@/utils/dates';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

/** Offers the chosen zone first, then the phone's. */
export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const timeZones = useRegionOptions().data?.timeZones;
  const options = useMemo(() => {
    const deviceZone = getDeviceTimeZone();
    const otherOptions = (timeZones ?? [])
      .filter(({ id }) => id !== value)
      .sort((first, second) => Number(second.id === deviceZone) - Number(first.id === deviceZone))
      .map(zone => ({ value: zone.id, label: zone.city, description: zone.countryName }));
    return [{ value, label: formatTimeZone(value) }, ...otherOptions];
  }, [timeZones, value]);
  return (
    <SelectField
      label="Time zone"
      icon="earth"
      hint="Candidates see your hours in their own time zone."
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
