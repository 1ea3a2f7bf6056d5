import type { ReactElement } from 'react';

import { Avatar, Badge, Banner, EqualRow, ListRow, StatTile } from '@/components';
import { formatGroupPath } from '@/components/groups/describeGroup';
import type { RosterImport } from '@/hooks/api/useRosters';
import { useServices } from '@/hooks/useRuntime';
import { formatCount, formatList, formatNumber } from '@/utils/text';

import { RosterSection } from './RosterSection';
import { describeRowError, formatRowErrors, PHONE_WARNING_MESSAGES } from '../rosterMessages';

const MAX_NAMED_GROUPS = 12;

/** What an import will do, or what it did once `isImported` is set. */
export function RosterReport({
  roster,
  isImported,
}: {
  roster: RosterImport;
  isImported: boolean;
}): ReactElement {
  const { sharing } = useServices();
  const { candidates, errors, newGroupNames } = roster;
  const addedLabel = isImported ? 'Added' : 'Ready to add';
  return (
    <>
      <EqualRow>
        <StatTile
          value={formatNumber(candidates.length)}
          label={addedLabel}
          icon="check"
          tone="success"
        />
        <StatTile
          value={formatNumber(errors.length)}
          label={isImported ? 'Skipped' : 'Will be skipped'}
          icon="alert-outline"
          tone={errors.length > 0 ? 'danger' : 'muted'}
        />
      </EqualRow>
      {roster.hasLegacyEncoding && !isImported && (
        <Banner
          tone="warning"
          message="Check the names with accents below. If they look wrong, save the file as “CSV UTF-8” and choose it again."
        />
      )}
      {newGroupNames.length > 0 && (
        <Banner icon="folder-plus-outline" message={describeNewGroups(newGroupNames)} />
      )}
      <RosterSection
        title="Skipped rows"
        action={{ label: 'Share list', onPress: () => sharing.shareText(formatRowErrors(errors)) }}
        rows={errors}
        renderRow={error => (
          <ListRow
            title={error.email ?? 'No readable email'}
            subtitle={describeRowError(error)}
            leading={<Badge label={`Row ${error.rowNumber}`} tone="danger" />}
          />
        )}
      />
      <RosterSection
        title="Phone numbers left out"
        rows={candidates.filter(candidate => candidate.phoneWarning)}
        renderRow={({ rowNumber, fullName, phoneWarning }) => (
          <ListRow
            title={fullName}
            subtitle={phoneWarning && PHONE_WARNING_MESSAGES[phoneWarning]}
            leading={<Badge label={`Row ${rowNumber}`} tone="warning" />}
          />
        )}
      />
      <RosterSection
        title={addedLabel}
        rows={candidates}
        renderRow={({ fullName, email, phone, groupPath }) => (
          <ListRow
            title={fullName}
            subtitle={[email, phone, formatGroupPath(groupPath)].filter(Boolean).join(' · ')}
            leading={<Avatar name={fullName} size={36} />}
          />
        )}
      />
    </>
  );
}

function describeNewGroups(names: string[]): string {
  const shownNames =
    names.length > MAX_NAMED_GROUPS ? [...names.slice(0, MAX_NAMED_GROUPS), 'more'] : names;
  return `${formatCount(names.length, 'new group')}: ${formatList(shownNames)}`;
}
