import { useIdentity } from './useSession';

interface ViewedCandidate {
  candidateId: string;
  /** Whether the signed-in member is that candidate, rather than their mentor or staff. */
  isOwn: boolean;
}

/** Resolves a screen's optional `candidateId`, which defaults to the signed-in member. */
export function useViewedCandidate(candidateId?: string): ViewedCandidate {
  const { membershipId, role } = useIdentity();
  if (!membershipId) {
    throw new Error(`useViewedCandidate was called for role ${role}, which has no membership`);
  }
  const viewedId = candidateId ?? membershipId;
  return { candidateId: viewedId, isOwn: viewedId === membershipId };
}
