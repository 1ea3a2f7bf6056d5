import { type ReactElement, useRef } from 'react';

import type { Query } from '@/hooks/api/useApiQuery';

import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from '../states/EmptyState';
import { QueryBody } from '../states/QueryView';
import { FormSkeleton } from '../states/Skeleton';

interface FormLoaderProps<Data, Draft> {
  title: string;
  query: Query<Data>;
  /** Returns undefined when `data` no longer holds what the form edits. */
  createDraft(data: Data): Draft | undefined;
  children(draft: Draft): ReactElement;
}

/** Loads a modal form's initial values once, so a later refetch cannot discard typed input. */
export function FormLoader<Data, Draft>({
  title,
  query,
  createDraft,
  children,
}: FormLoaderProps<Data, Draft>): ReactElement {
  const draft = useRef<Draft>(undefined);
  // Saving a form that started from stale data would undo a newer change.
  if (query.data !== undefined && !query.isFetching) {
    draft.current ??= createDraft(query.data);
  }
  if (draft.current) {
    return children(draft.current);
  }
  return (
    <Screen header={<ScreenHeader title={title} backKind="close" />}>
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {() =>
          query.isFetching ? (
            <FormSkeleton />
          ) : (
            <EmptyState
              icon="file-search-outline"
              tone="muted"
              title="No longer available"
              message="This was deleted in the meantime."
            />
          )
        }
      </QueryBody>
    </Screen>
  );
}
