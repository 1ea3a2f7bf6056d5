import { getStateFromPath, LinkingContext, useLinkTo } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { SessionContext } from '@/hooks/useSession';

/** Opens each link once. A link that needs a session waits for the next sign-in. */
export function PendingLinkOpener(): null {
  const { sessionStore } = useRuntime();
  const linkPath = useStore(sessionStore, state => state.pendingLinkPath);
  const isSignedIn = useContext(SessionContext) !== null;
  const config = useContext(LinkingContext).options?.config;
  const linkTo = useLinkTo();

  useEffect(() => {
    if (linkPath === null) {
      return;
    }
    const hasScreen = matchesScreen(linkPath, config);
    if (hasScreen || isSignedIn) {
      sessionStore.setState({ pendingLinkPath: null });
    }
    if (hasScreen) {
      linkTo(`/${linkPath}`);
    }
  }, [config, isSignedIn, linkPath, linkTo, sessionStore]);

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
