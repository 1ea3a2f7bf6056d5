import { getStateFromPath, LinkingContext, useLinkTo } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSwitchMembership } from '@/hooks/api/useMemberships';
import { useRuntime } from '@/hooks/useRuntime';
import { SessionContext } from '@/hooks/useSession';

// A mail's link names the membership that the mail was sent to.
const MEMBERSHIP_LINK_PATTERN = /^memberships\/([\da-f-]+)\/(.+)$/;

/** Opens each link once. A link that needs a session waits for the next sign-in. */
export function PendingLinkOpener(): null {
  const { sessionStore } = useRuntime();
  const pendingPath = useStore(sessionStore, state => state.pendingLinkPath);
  const identity = useContext(SessionContext)?.identity;
  const config = useContext(LinkingContext).options?.config;
  const linkTo = useLinkTo();
  const { mutate: switchMembership } = useSwitchMembership();

  useEffect(() => {
    if (pendingPath === null) {
      return;
    }
    const [, membershipId, linkPath = pendingPath] =
      MEMBERSHIP_LINK_PATTERN.exec(pendingPath) ?? [];
    const hasScreen = matchesScreen(linkPath, config);
    if (hasScreen || identity) {
      sessionStore.setState({ pendingLinkPath: null });
    }
    if (identity && membershipId && membershipId !== identity.membershipId) {
      switchMembership({ membershipId, linkPath });
    } else if (hasScreen) {
      linkTo(`/${linkPath}`);
    }
  }, [config, identity, linkTo, pendingPath, sessionStore, switchMembership]);

  return null;
}

function matchesScreen(...[linkPath, config]: Parameters<typeof getStateFromPath>): boolean {
  try {
    return getStateFromPath(linkPath, config) !== undefined;
  } catch {
    // The parser throws on malformed percent-encoding.
    return false;
  }
}
