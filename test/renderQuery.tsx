import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Query } from '@/hooks/api/useApiQuery';

import { renderWithRuntime } from './renderWithRuntime';

export interface QuerySource<Data> {
  queryFn(): Promise<Data>;
  initialData?: Data;
  initialDataUpdatedAt?: number;
}

/** Renders a component on a real query. */
export async function renderQuery<Data>(
  source: QuerySource<Data>,
  renderContent: (query: Query<Data>) => ReactElement,
): Promise<void> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });

  function QueryConsumer(): ReactElement {
    return renderContent(useQuery({ queryKey: ['test'], ...source }, queryClient));
  }

  await renderWithRuntime(<QueryConsumer />);
}
