import type { ReactElement } from 'react';

import { describeError } from '@/api/describeError';

import { Banner } from '../common/Banner';

/** Shows a mutation's `error` beside the form that caused it. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="danger" message={describeError(error)} />;
}
