import type { Route } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, type ScreenshotVariant, test } from '../preview';
import { type Tour, TOURS, walkTour } from '../tours';

const LONG_NAME_LENGTH = 60;
const NAME_PADDING = ' Nana Akua Asantewaa Oforiwaa Boatemaa-Agyemang Darkwa';
const UNUSUAL_NAMES = ['ليلى مثال', '李小明', 'Ọlá Ŵyn', 'A <b>& Co'];
const PERSON_NAME_KEY = /^(full|candidate|mentor|payer|author|actor)Name$/;
const LENGTHENED_NAMES = new Set([
  ...Object.values(ACCOUNTS).map(account => account.fullName),
  'Northgate College',
  'Career Interests',
  'Class 1',
]);

/** A long name starts with the original one, so that the tours still find their buttons. */
function replaceName(key: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const longName = value.padEnd(LONG_NAME_LENGTH, NAME_PADDING);
  if (LENGTHENED_NAMES.has(value)) {
    return longName;
  }
  const names = [...UNUSUAL_NAMES, longName];
  return PERSON_NAME_KEY.test(key) ? names[value.length % names.length] : value;
}

/** Passes every value of every JSON response through `reviver`, as `JSON.parse` does. */
async function rewriteResponses(
  { page, server }: Preview,
  reviver: (key: string, value: unknown) => unknown,
): Promise<void> {
  await page.route(`${server.url}/**`, async route => {
    const response = await route.fetch();
    const text = await response.text();
    const isJson = text !== '' && response.headers()['content-type'] === 'application/json';
    await route.fulfill({ response, json: isJson ? JSON.parse(text, reviver) : undefined });
  });
}

/** Leaves GET requests unanswered until the returned function makes them, and later ones, fail. */
async function suspendRequests({ page, server }: Preview): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(`${server.url}/**`, (route: Route) =>
    route.request().method() === 'GET'
      ? failure.then(() => route.fulfill({ status: 500, body: 'Internal Server Error' }))
      : route.continue(),
  );
  return failRequests;
}

async function setBrandColors(
  { server }: Preview,
  primaryColor: string,
  secondaryColor: string,
): Promise<void> {
  const api = await server.createClient(ACCOUNTS.admin);
  await api.put('/institution/branding', {
    form: { primaryColor, secondaryColor, removesLogo: true },
  });
}

function captureTour(
  preview: Preview,
  tour: Tour,
  directory: string,
  variant: ScreenshotVariant,
): Promise<void> {
  return walkTour(preview, tour, async (screenName, openScreen) => {
    await openScreen();
    await preview.captureScreen(`${directory}/${screenName}`, { variant });
  });
}

for (const tour of TOURS) {
  test.describe(tour.account.role, () => {
    test.slow();

    test('loading, error and offline', async ({ preview, page, context }) => {
      const variant = 'light';
      await walkTour(preview, tour, async (screenName, openScreen) => {
        const failRequests = await suspendRequests(preview);
        await openScreen();
        await preview.captureScreen(`loading/${screenName}`, { variant, isLoading: true });
        failRequests();
        await preview.captureScreen(`error/${screenName}`, { variant });
        await page.unrouteAll({ behavior: 'wait' });

        // Reconnecting refetches the failed queries, which fills the cache for the offline state.
        await context.setOffline(true);
        await context.setOffline(false);
        await preview.getText(/This did not load|Could not refresh/).waitFor({ state: 'hidden' });
        await preview.waitUntilLoaded();
        await context.setOffline(true);
        await preview.captureScreen(`offline/${screenName}`, { variant });
        await context.setOffline(false);
      });
    });

    test('empty lists', async ({ preview }) => {
      await rewriteResponses(preview, (key, value) => {
        if (key === 'nextCursor') {
          return null;
        }
        return key === 'items' ? [] : value;
      });
      const steps = tour.steps.map(({ kind, label }) => ({ kind, label }));
      await captureTour(preview, { ...tour, steps }, 'empty', 'light');
    });

    test('long names on a yellow brand', async ({ preview }) => {
      await setBrandColors(preview, '#FFD600', '#FFFFFF');
      await rewriteResponses(preview, replaceName);
      await captureTour(preview, tour, 'long-names', 'narrow');
    });

    test('a dark brand in dark mode', async ({ preview }) => {
      await setBrandColors(preview, '#111827', '#1E1B4B');
      await captureTour(preview, tour, 'dark-brand', 'dark');
    });

    test.describe(() => {
      test.use({ fontScale: 2 });

      test('200% text size', async ({ preview }) => {
        await captureTour(preview, tour, 'large-text', 'light');
      });
    });
  });
}
