import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LiveEventName } from '@/api/queryClient';
import type { ApiPath, ApiResponse, RequestArguments } from '@/api/types';

import { useIsSocketConnected } from '../useConnection';
import { useApi } from '../useSession';

const POLL_INTERVAL_MS = 60_000;

export type Query<Data> = UseQueryResult<Data>;
/** A paged list. `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface QueryOptions {
  isEnabled?: boolean;
  /** Refetch on these socket events, and poll while the socket is down. */
  liveEvents?: readonly LiveEventName[];
  /** Poll even while the socket is up, for data that can change without an event. */
  isPolled?: boolean;
  /** Keep the data out of the phone's storage, which is not encrypted. */
  isMemoryOnly?: boolean;
  /** Keep showing the last result while a changed filter loads. */
  keepsPreviousData?: boolean;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface Parameters {
  path?: object;
  query?: object;
}

interface SharedQueryOptions {
  enabled: boolean | undefined;
  subscribed: boolean;
  meta: Pick<QueryOptions, 'liveEvents' | 'isMemoryOnly'>;
  refetchInterval: number | false;
  placeholderData: typeof keepPreviousData | undefined;
}

type GetPath = ApiPath<'get'>;
type PageItem<Path extends GetPath> =
  ApiResponse<'get', Path> extends Page<infer Item> ? Item : never;
type Getter = <Data>(path: GetPath, parameters: Parameters) => Promise<Data>;

/** The cache key of `useApiQuery`, for code that reads or writes the cache directly. */
export function createQueryKey(route: GetPath, { path, query }: Parameters = {}): QueryKey {
  return [route, { path, query }];
}

export function useApiQuery<Path extends GetPath>(
  route: Path,
  ...[request]: RequestArguments<'get', Path, QueryOptions>
): Query<ApiResponse<'get', Path>> {
  const { path, query, ...options } = (request ?? {}) as Parameters & QueryOptions;
  const get = useApi().get as Getter;
  return useQuery({
    ...useSharedQueryOptions(options),
    queryKey: createQueryKey(route, { path, query }),
    queryFn: () => get<ApiResponse<'get', Path>>(route, { path, query }),
  });
}

export function useApiPages<Path extends GetPath>(
  route: Path,
  ...[request]: RequestArguments<'get', Path, QueryOptions>
): PagedQuery<PageItem<Path>> {
  const { path, query, ...options } = (request ?? {}) as Parameters & QueryOptions;
  const get = useApi().get as Getter;
  return useInfiniteQuery({
    ...useSharedQueryOptions(options),
    queryKey: [...createQueryKey(route, { path, query }), 'pages'],
    queryFn: ({ pageParam }) =>
      get<Page<PageItem<Path>>>(route, { path, query: { ...query, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useSharedQueryOptions({
  isEnabled,
  liveEvents,
  isPolled,
  isMemoryOnly,
  keepsPreviousData,
}: QueryOptions): SharedQueryOptions {
  const isSocketConnected = useIsSocketConnected();
  return {
    enabled: isEnabled,
    // A covered screen uses no network. It refetches stale data when it is shown again.
    subscribed: useIsFocused(),
    meta: { liveEvents, isMemoryOnly },
    refetchInterval: isPolled || (liveEvents && !isSocketConnected) ? POLL_INTERVAL_MS : false,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}
