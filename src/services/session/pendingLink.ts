import { APP_LINK_PREFIX } from '@/config/links';
import type { SessionStore } from '@/store/sessionStore';

/** Keeps `url` until a navigator that has its screen is mounted. */
export function queueLink(sessionStore: SessionStore, url: string | null | undefined): void {
  if (url?.startsWith(APP_LINK_PREFIX)) {
    sessionStore.setState({ pendingLinkPath: url.slice(APP_LINK_PREFIX.length) });
  }
}
