import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { BrandThemeProvider } from '@/components/brand/BrandThemeProvider';
import { ConfirmProvider } from '@/components/overlays/ConfirmProvider';
import { ToastHost } from '@/components/overlays/ToastHost';
import { SessionContext } from '@/hooks/useSession';
import type { SessionState } from '@/store/sessionStore';

import { RootNavigator } from './RootNavigator';

export function SessionRoot({
  session,
  identity,
}: Pick<SessionState, 'session' | 'identity'>): ReactElement {
  const [queryClient] = useState(() => session?.queryClient ?? createQueryClient());
  const signedInState = useMemo(
    () => session && identity && { session, identity },
    [session, identity],
  );
  const audience = identity ? (identity.role ?? 'unaffiliated') : 'signedOut';

  return (
    <SessionContext value={signedInState}>
      <QueryClientProvider client={queryClient}>
        <BrandThemeProvider>
          <ConfirmProvider>
            <RootNavigator key={audience} audience={audience} />
          </ConfirmProvider>
          <ToastHost />
        </BrandThemeProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
