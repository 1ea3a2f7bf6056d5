import { getRoutes } from '@/navigation/registry';
import { type Audience, SIGNED_IN } from '@/navigation/routeTypes';
import type { Runtime } from '@/services/runtime';

import { type ConditionName, CONDITIONS } from './conditions';

export interface PreviewControls {
  /** Reverts the previous conditions first. */
  setConditions(names: readonly ConditionName[]): void;
  /** Resolves once no query is fetching and the DOM has stopped changing. */
  waitUntilIdle(): Promise<void>;
  /** Acts as if the link `pathloom://<linkPath>` had opened the app. */
  openLink(linkPath: string): void;
  /** The component name of the focused screen. */
  getScreenName(): string | undefined;
  /** The component names of all registered screens. */
  listScreenNames(): string[];
}

declare global {
  /** For Playwright and the browser's console. */
  var previewControls: PreviewControls;
}

const IDLE_FRAME_COUNT = 5;

export function createPreviewControls(runtime: Runtime): PreviewControls {
  let revertFunctions: (() => void)[] = [];

  return {
    setConditions(names) {
      revertFunctions.toReversed().forEach(revertCondition => revertCondition());
      revertFunctions = names.map(name => CONDITIONS[name](runtime));
    },

    async waitUntilIdle() {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (idleFrameCount < IDLE_FRAME_COUNT) {
        await new Promise(requestAnimationFrame);
        const isFetching = runtime.sessionStore.getState().session?.queryClient.isFetching();
        idleFrameCount =
          isFetching || document.getAnimations().some(isTransitioning) ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    },

    openLink: pendingLinkPath => runtime.sessionStore.setState({ pendingLinkPath }),

    getScreenName() {
      const { identity } = runtime.sessionStore.getState();
      const audience = identity ? (identity.role ?? 'unaffiliated') : 'signedOut';
      // React Navigation writes the focused route's name to the title.
      return listRoutes(audience).find(route => route.name === document.title)?.component.name;
    },

    listScreenNames() {
      const routes = [...SIGNED_IN, 'signedOut' as const].flatMap(listRoutes);
      return [...new Set(routes.map(route => route.component.name))];
    },
  };
}

function listRoutes(audience: Audience) {
  const { screens, tabs } = getRoutes(audience);
  return [...screens, ...tabs];
}

/** False for an endless animation, such as a spinner. */
function isTransitioning({ effect, playState }: Animation): boolean {
  return playState === 'running' && effect?.getTiming().iterations !== Infinity;
}
