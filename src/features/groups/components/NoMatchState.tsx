import type { ReactElement } from 'react';

import { EmptyState } from '@/components';

export function NoMatchState(): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="muted"
      title="No matches"
      message="Check the spelling, or try part of a name or an email address."
    />
  );
}
