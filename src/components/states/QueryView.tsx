import type { ReactElement, ReactNode } from 'react';

import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import type { Query } from '@/hooks/api/useApiQuery';

import { QueryFallback } from './QueryFallback';
import { DetailSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';
import { ScrollBody } from '../layout/ScrollBody';

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactElement;
  /** Shown instead of the content when the data is an empty array. */
  empty?: ReactElement;
  /** For a query that fills part of a screen: no stale data banner, and an inline failure. */
  isSecondary?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, empty, error and offline states, or its content. */
export function QueryView<Data>({
  query,
  skeleton,
  empty,
  isSecondary,
  children,
}: QueryViewProps<Data>): ReactElement {
  const data = getAccessibleData(query);
  if (data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} isInline={isSecondary} />;
  }
  return (
    <>
      {!isSecondary && <StaleDataBanner query={query} />}
      {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
    </>
  );
}

/** A QueryView as the whole scrolling body of a Screen, with pull to refresh. */
export function QueryBody<Data>(props: QueryViewProps<Data>): ReactElement {
  return (
    <ScrollBody onRefresh={props.query.refetch}>
      <QueryView skeleton={<DetailSkeleton />} {...props} />
    </ScrollBody>
  );
}
