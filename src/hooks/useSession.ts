import { createContext, useContext } from 'react';

import type { ApiClient } from '@/api/client';
import type { Identity, Schemas } from '@/api/types';
import type { Session } from '@/store/sessionStore';

import { useRuntime } from './useRuntime';

export interface SignedInState {
  session: Session;
  identity: Identity;
}

/** A context, not the store, so that a screen never renders with the session already gone. */
export const SessionContext = createContext<SignedInState | null>(null);

function useSignedInState(): SignedInState {
  const state = useContext(SessionContext);
  if (!state) {
    throw new Error('a signed-in hook was called while signed out');
  }
  return state;
}

export function useSession(): Session {
  return useSignedInState().session;
}

export function useIdentity(): Identity {
  return useSignedInState().identity;
}

export function useInstitution(): Schemas['InstitutionSummary'] {
  const { institution, role } = useIdentity();
  if (!institution) {
    throw new Error(`useInstitution was called for role ${role}, which has no institution`);
  }
  return institution;
}

/** The client of the current session, or the public client while signed out. */
export function useApi(): ApiClient {
  const { publicApi } = useRuntime();
  return useContext(SessionContext)?.session.api ?? publicApi;
}
