import { Linking } from 'react-native';

import { APP_LINK_PREFIX } from '@/config/links';

import type { Runtime } from './runtime';

/**
 * Keeps each opened link and pressed notification until a navigator that has its screen is mounted.
 * Returns the function that unsubscribes.
 */
export function subscribeToLinks({ services, sessionManager, sessionStore }: Runtime): () => void {
  function queueLinkPath(pendingLinkPath: string): void {
    // Otherwise a session that is about to time out would consume the link.
    sessionManager.checkIdleTimeout();
    sessionStore.setState({ pendingLinkPath });
  }

  function queueUrl(url: string | null | undefined): void {
    if (url?.startsWith(APP_LINK_PREFIX)) {
      queueLinkPath(url.slice(APP_LINK_PREFIX.length));
    }
  }

  void Linking.getInitialURL().then(queueUrl);
  const urlSubscription = Linking.addEventListener('url', ({ url }) => queueUrl(url));
  const unsubscribeFromPresses = services.notifications.subscribeToPresses(queueLinkPath);
  return () => {
    urlSubscription.remove();
    unsubscribeFromPresses();
  };
}
