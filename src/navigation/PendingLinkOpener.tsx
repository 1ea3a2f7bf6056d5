import { getStateFromPath, LinkingContext, useLinkTo } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { SessionContext } from '@/hooks/useSession';
import { queueLink } from '@/services/session/pendingLink';

/** Opens each link once. A link that needs a session waits for the next sign-in. */
export function PendingLinkOpener(): null {
  const { sessionManager, sessionStore } = useRuntime();
  const linkPath = useStore(sessionStore, state => state.pendingLinkPath);
  const isSignedIn = useContext(SessionContext) !== null;
  const config = useContext(LinkingContext).options?.config;
  const linkTo = useLinkTo();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Otherwise a session that is about to time out would consume the link.
      sessionManager.checkIdleTimeout();
      queueLink(sessionStore, url);
    });
    return () => subscription.remove();
  }, [sessionManager, sessionStore]);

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
