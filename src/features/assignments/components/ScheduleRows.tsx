import type { ReactElement } from 'react';

import { DetailRow } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { formatDateTime, formatTimeZone } from '@/utils/dates';

export function ScheduleRows({
  opensAt,
  closesAt,
}: {
  opensAt: string;
  closesAt: string;
}): ReactElement {
  const { timeZone } = useInstitution();
  return (
    <>
      <DetailRow label="Opens" value={formatDateTime(opensAt, timeZone)} />
      <DetailRow label="Closes" value={formatDateTime(closesAt, timeZone)} />
      <DetailRow label="Time zone" value={formatTimeZone(timeZone)} />
    </>
  );
}
