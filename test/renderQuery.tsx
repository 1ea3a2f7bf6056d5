import { QueryClient, useQuery } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Query } from '@/hooks/api/useApiQuery';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/services/runtime';

import { createFakeServices } from './fakeServices';

export interface QuerySource<Data> {
  queryFn(): Promise<Data>;
  initialData?: Data;
  initialDataUpdatedAt?: number;
}

/** Renders a component on a real query, without the app around it or a server. */
export async function renderQuery<Data>(
  source: QuerySource<Data>,
  renderContent: (query: Query<Data>) => ReactElement,
): Promise<void> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const runtime = createRuntime(
    { apiUrl: '', institutionCode: null },
    { ...createFakeServices(), connectivity: { subscribe: () => () => {} } },
    { Gradient: () => null, DatePicker: () => null },
  );

  function QueryConsumer(): ReactElement {
    return renderContent(useQuery({ queryKey: ['test'], ...source }, queryClient));
  }

  await renderAsync(
    <RuntimeContext value={runtime}>
      <QueryConsumer />
    </RuntimeContext>,
  );
}
