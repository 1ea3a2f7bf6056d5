import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useRouteParams } from '@/hooks/useRouteParams';

import { CandidateBrowser } from '../components/CandidateBrowser';
import { NoCandidatesState } from '../components/NoCandidatesState';

export function CandidateListScreen(): ReactElement {
  const { isUngrouped } = useRouteParams<'CandidateList'>();
  return isUngrouped ? (
    <CandidateBrowser
      title="Not in a group"
      scope={{ isUngrouped }}
      empty={
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title="Everyone is in a group"
          message="Candidates who register by themselves or leave their last group appear here."
        />
      }
    />
  ) : (
    <CandidateBrowser title="All candidates" scope={{}} empty={<NoCandidatesState />} />
  );
}
