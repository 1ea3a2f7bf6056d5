import type { ReactElement } from 'react';

import { Banner, EqualRow, StatTile, TextLink } from '@/components';
import type { RosterImport } from '@/hooks/api/useRosters';
import { useShareText } from '@/hooks/useShareText';
import { formatCount, formatList, formatNumber } from '@/utils/text';

import { formatRowErrors, getAddedLabel } from '../rosterMessages';

const MAX_NAMED_GROUPS = 12;

export function RosterTotals({
  roster,
  isImported,
}: {
  roster: RosterImport;
  isImported: boolean;
}): ReactElement {
  const shareText = useShareText();
  const { candidates, errors, newGroupNames } = roster;
  return (
    <>
      <EqualRow>
        <StatTile
          value={formatNumber(candidates.length)}
          label={getAddedLabel(isImported)}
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
      {errors.length > 0 && (
        <TextLink
          label="Share the skipped rows"
          icon="share-variant-outline"
          onPress={() => shareText(formatRowErrors(errors))}
        />
      )}
    </>
  );
}

function describeNewGroups(names: string[]): string {
  const shownNames =
    names.length > MAX_NAMED_GROUPS ? [...names.slice(0, MAX_NAMED_GROUPS), 'more'] : names;
  return `${formatCount(names.length, 'new group')}: ${formatList(shownNames)}`;
}
