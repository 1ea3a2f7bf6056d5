import { type ReactElement, useState } from 'react';

import {
  EmptyState,
  FilterChips,
  IconCircle,
  type IconName,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '@/components';
import {
  type AuditCategory,
  type AuditLogEntry,
  useAuditEntries,
} from '@/hooks/api/useAuditEntries';
import { useInstitution } from '@/hooks/useSession';
import type { Tone } from '@/theme/createTheme';
import { formatDate, formatTime } from '@/utils/dates';

import { ACTION_LABELS, describeAuditActor, describeAuditDetails } from '../describeAuditEntry';

const CATEGORIES: Record<
  AuditCategory,
  { value: AuditCategory; label: string; icon: IconName; tone: Tone }
> = {
  people: { value: 'people', label: 'People', icon: 'account-key-outline', tone: 'brand' },
  money: { value: 'money', label: 'Money', icon: 'cash-multiple', tone: 'success' },
  exports: { value: 'exports', label: 'Exports', icon: 'tray-arrow-down', tone: 'accent' },
  resets: { value: 'resets', label: 'Resets', icon: 'lock-reset', tone: 'warning' },
  institution: { value: 'institution', label: 'Center', icon: 'cog-outline', tone: 'muted' },
};

const FILTERS = [{ value: undefined, label: 'All' }, ...Object.values(CATEGORIES)];

export function AuditLogScreen(): ReactElement {
  const { timeZone } = useInstitution();
  const [category, setCategory] = useState<AuditCategory>();
  const query = useAuditEntries(category);
  return (
    <Screen header={<ScreenHeader title="Audit log" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={entry => entry.id}
        getSectionTitle={entry => formatDate(entry.createdAt, timeZone)}
        renderRow={entry => <AuditRow entry={entry} />}
        header={<FilterChips options={FILTERS} value={category} onChange={setCategory} />}
        empty={
          <EmptyState
            icon="history"
            title="Nothing recorded yet"
            message="Changes to roles, prices and money appear here, with exports and resets. Nobody can edit them."
          />
        }
      />
    </Screen>
  );
}

function AuditRow({ entry }: { entry: AuditLogEntry }): ReactElement {
  const { currency, timeZone } = useInstitution();
  const { icon, tone } = CATEGORIES[entry.category];
  const attribution = `${formatTime(entry.createdAt, timeZone)} by ${describeAuditActor(entry)}`;
  return (
    <ListRow
      title={ACTION_LABELS[entry.action]}
      subtitle={[describeAuditDetails(entry, currency), attribution].filter(Boolean).join('\n')}
      leading={<IconCircle icon={icon} tone={tone} />}
    />
  );
}
