import type { ReactElement } from 'react';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import type { Query } from '@/hooks/api/useApiQuery';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Query<unknown>;
  skeleton?: ReactElement;
}

/** What stands in for a query that has no data: loading, offline, refused or failed. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactElement {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You are offline"
        message="This will load as soon as you are connected again."
      />
    );
  }
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  if (hasErrorCode(query.error, 'forbidden')) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="muted"
        title="Not allowed"
        message="Your role cannot open this. Ask an administrator if you need it."
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="file-search-outline"
        tone="muted"
        title="No longer available"
        message="This was removed, or you no longer have access to it."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This did not load"
      message={describeError(query.error)}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
