// Puts the open screen into a condition without leaving it, by editing the query cache.
import { onlineManager, type QueryState, replaceEqualDeep } from '@tanstack/react-query';

import { ApiError, NetworkError } from '@/api/errors';
import type { Runtime } from '@/services/runtime';

import { setFontScale } from './fontScale';
import { lengthenName } from './longNames';

type Reviver = (key: string, value: unknown) => unknown;

/** Applies a condition, and returns the function that reverts it. */
type Condition = (runtime: Runtime) => () => void;

const FORBIDDEN_ERROR = new ApiError(403, { code: 'forbidden', message: 'simulated', details: {} });

export const CONDITIONS = {
  yellowBrand: runtime => rewriteData(runtime, createBrandReviver('#FFD600', '#FFFFFF')),
  darkBrand: runtime => rewriteData(runtime, createBrandReviver('#111827', '#1E1B4B')),
  longNames: runtime => rewriteData(runtime, lengthenName),
  empty: runtime => rewriteData(runtime, removeListItems),
  loading: runtime => removeData(runtime, { status: 'pending' }),
  uncached: runtime => removeData(runtime, { status: 'pending', fetchStatus: 'paused' }),
  error: runtime =>
    removeData(runtime, { status: 'error', error: new NetworkError('simulated', 500) }),
  forbidden: runtime => removeData(runtime, { status: 'error', error: FORBIDDEN_ERROR }),
  offline() {
    onlineManager.setOnline(false);
    return () => onlineManager.setOnline(navigator.onLine);
  },
  largeText() {
    setFontScale(2);
    return () => setFontScale(1);
  },
} satisfies Record<string, Condition>;

export type ConditionName = keyof typeof CONDITIONS;

function createBrandReviver(primaryColor: string, secondaryColor: string): Reviver {
  const colors = new Map(Object.entries({ primaryColor, secondaryColor }));
  return (key, value) => colors.get(key) ?? value;
}

function removeListItems(key: string, value: unknown): unknown {
  if (key === 'nextCursor') {
    return null;
  }
  return key === 'items' || (key === '' && Array.isArray(value)) ? [] : value;
}

function removeData(runtime: Runtime, state: Partial<QueryState>): () => void {
  return overrideQueries(runtime, () => ({ ...state, data: undefined }));
}

/** Also rewrites the remembered branding, which signed-out screens show. */
function rewriteData(runtime: Runtime, reviver: Reviver): () => void {
  function rewriteValue<Value>(value: Value): Value {
    return value && replaceEqualDeep(value, JSON.parse(JSON.stringify(value), reviver));
  }

  const { branding } = runtime.preferencesStore.getState();
  runtime.preferencesStore.setState({ branding: rewriteValue(branding) });
  const restoreQueries = overrideQueries(runtime, ({ data }) => ({ data: rewriteValue(data) }));
  return () => {
    restoreQueries();
    runtime.preferencesStore.setState({ branding });
  };
}

function overrideQueries(
  runtime: Runtime,
  createOverride: (state: QueryState) => Partial<QueryState>,
): () => void {
  const cache = runtime.sessionStore.getState().session?.queryClient.getQueryCache();
  const queries = cache?.findAll({ type: 'active' }) ?? [];
  const originalStates = new Map(queries.map(query => [query, query.state]));
  queries.forEach(query => query.setState(createOverride(query.state)));
  return () => {
    for (const [query, state] of originalStates) {
      const hasRefetched = query.state.dataUpdateCount !== state.dataUpdateCount;
      if (!hasRefetched) {
        query.setState(state);
      }
    }
  };
}
