import type { ReactElement } from 'react';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import type { Query } from '@/hooks/api/useApiQuery';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ListSkeleton } from './Skeleton';
import { Banner } from '../common/Banner';

interface QueryFallbackProps {
  query: Query<unknown>;
  skeleton?: ReactElement;
  /** Shows a failure as a banner, for a query that fills only part of a screen. */
  isInline?: boolean;
}

/** What stands in for a query that has no data: loading, offline, refused or failed. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
  isInline,
}: QueryFallbackProps): ReactElement {
  const failure = describeFailure(query);
  if (!failure) {
    return skeleton;
  }
  if (!isInline) {
    return <EmptyState {...failure} />;
  }
  const { title, message, action } = failure;
  return <Banner {...failure} message={action ? `${title}.` : `${title}. ${message}`} />;
}

function describeFailure(query: Query<unknown>): EmptyStateProps | null {
  if (query.isPaused) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: 'You are offline',
      message: 'This will load as soon as you are connected again.',
    };
  }
  if (!query.error || query.isFetching) {
    return null;
  }
  if (hasErrorCode(query.error, 'forbidden')) {
    return {
      icon: 'lock-outline',
      tone: 'muted',
      title: 'Not allowed',
      message: 'Your role cannot open this. Ask an administrator if you need it.',
    };
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return {
      icon: 'file-search-outline',
      tone: 'muted',
      title: 'No longer available',
      message: 'This was removed, or you no longer have access to it.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'This did not load',
    message: describeError(query.error),
    action: { label: 'Try again', onPress: query.refetch },
  };
}
