import { type ReactElement, type ReactNode, useState } from 'react';

import type { Schemas } from '@/api/types';
import { IconButton, PagedList, Screen, ScreenHeader, SearchField } from '@/components';
import { useCandidateCounts, useCandidates } from '@/hooks/api/useCandidates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatNumber } from '@/utils/text';

import { CandidateRow } from './CandidateRow';
import { NoMatchState } from './NoMatchState';
import { SelectionBar } from './SelectionBar';
import { StatusFilter } from './StatusFilter';
import { useCandidateSelection } from '../useCandidateSelection';

interface CandidateBrowserProps {
  title: string;
  scope: { groupId?: string; isUngrouped?: boolean };
  menu?: ReactNode;
  /** Shown when `scope` holds nobody. */
  empty: ReactElement;
}

/** A screen that lists candidates, with search, status filters and actions on a selection. */
export function CandidateBrowser({
  title,
  scope,
  menu,
  empty,
}: CandidateBrowserProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Schemas['CandidateStatus']>();
  const search = useDebouncedValue(searchText.trim());
  const filter = { ...scope, search, status };
  const candidates = useCandidates(filter);
  const counts = useCandidateCounts({ ...scope, search });
  const selection = useCandidateSelection();
  const isFiltered = Boolean(searchText || search || status) || counts.isPlaceholderData;
  const hasFilterControls = isFiltered || counts.data?.statuses.length !== 0;

  function changeStatus(nextStatus: Schemas['CandidateStatus'] | undefined): void {
    // Deactivated candidates have fewer actions, so they never share a selection with others.
    if ((nextStatus === 'deactivated') !== (status === 'deactivated')) {
      selection.endSelection();
    }
    setStatus(nextStatus);
  }

  const header = selection.ids ? (
    <ScreenHeader
      title={`${formatNumber(selection.ids.length)} selected`}
      backKind="close"
      onBack={selection.endSelection}
      actions={
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label="Select all"
          onPress={() => selection.toggleAll(filter)}
        />
      }
    />
  ) : (
    <ScreenHeader
      title={title}
      actions={
        <>
          {Boolean(candidates.data?.length) && (
            <IconButton
              icon="checkbox-marked-circle-outline"
              label="Select candidates"
              onPress={selection.startSelection}
            />
          )}
          {menu}
        </>
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={
        selection.ids && (
          <SelectionBar
            candidateIds={selection.ids}
            groupId={scope.groupId}
            areDeactivated={status === 'deactivated'}
            onDone={selection.endSelection}
          />
        )
      }
    >
      <PagedList
        query={candidates}
        items={candidates.data}
        getKey={candidate => candidate.id}
        renderRow={candidate => (
          <CandidateRow
            candidate={candidate}
            isChecked={selection.ids?.includes(candidate.id)}
            onToggle={() => selection.toggleCandidate(candidate.id)}
          />
        )}
        empty={isFiltered ? <NoMatchState /> : empty}
        header={
          hasFilterControls && (
            <>
              <SearchField
                label="Search by name or email"
                value={searchText}
                onChange={setSearchText}
              />
              {counts.data && (
                <StatusFilter counts={counts.data} value={status} onChange={changeStatus} />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
