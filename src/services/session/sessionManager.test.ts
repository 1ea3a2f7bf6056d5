import type { Schemas } from '@/api/types';
import { createPreferencesStore } from '@/store/preferencesStore';
import { createSessionStore, type Session } from '@/store/sessionStore';
import { FakeClock } from '@test/answerQueueFakes';
import { createFakeServices } from '@test/fakeServices';

import { createSessionManager } from './sessionManager';

const MINUTE_MS = 60_000;

const LOGIN: Schemas['CompletedLogin'] = {
  status: 'authenticated',
  accessToken: 'access token',
  refreshToken: 'refresh token',
  idleTimeoutSeconds: 900,
  identity: {
    role: null,
    membershipId: null,
    institution: null,
    user: {
      id: 'user',
      email: 'ama@example.org',
      fullName: 'Ama Mensah',
      phone: null,
      mfaEnabled: false,
      isOperator: false,
      isFounder: false,
      deletionRequestedAt: null,
    },
  },
};

async function launchSessionManager() {
  const clock = new FakeClock();
  const services = { ...createFakeServices(), clock, connectivity: { subscribe: jest.fn() } };
  const sessionStore = createSessionStore();
  const post = jest.fn().mockResolvedValue({ accessToken: 'new token', refreshToken: 'rotated' });
  const sessionManager = createSessionManager({
    config: { apiUrl: 'https://api.invalid', institutionCode: null },
    services,
    publicApi: { get: jest.fn(), post, put: jest.fn(), patch: jest.fn(), delete: jest.fn() },
    preferencesStore: createPreferencesStore(services.storage),
    sessionStore,
  });
  await sessionManager.restoreSession();

  function getSession(): Session {
    const { session } = sessionStore.getState();
    if (!session) {
      throw new Error('no session is open');
    }
    return session;
  }

  return { clock, services, sessionManager, sessionStore, getSession };
}

test('remounting the app in a running process keeps its session', async () => {
  const { sessionManager, getSession } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  const session = getSession();

  await sessionManager.restoreSession();

  expect(getSession()).toBe(session);
});

test('remounting the app after the idle timeout ends the session', async () => {
  const { clock, sessionManager, sessionStore } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  clock.advanceTime(16 * MINUTE_MS);

  await sessionManager.restoreSession();

  expect(sessionStore.getState()).toMatchObject({ session: null, endReason: 'idleTimeout' });
});

test('setting the clock back does not postpone the idle timeout', async () => {
  const { clock, sessionManager, sessionStore } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  clock.phoneTime -= 60 * MINUTE_MS;
  clock.advanceTime(15 * MINUTE_MS);

  sessionManager.checkIdleTimeout();

  expect(sessionStore.getState().endReason).toBe('idleTimeout');
});

test('a touch restarts the idle timeout on both clocks', async () => {
  const { clock, sessionManager, sessionStore, getSession } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  jest.spyOn(getSession().api, 'post').mockImplementation();
  clock.advanceTime(14 * MINUTE_MS);
  sessionManager.recordActivity();
  clock.advanceTime(14 * MINUTE_MS);

  sessionManager.checkIdleTimeout();

  expect(sessionStore.getState().endReason).toBeNull();
});

test('the first touch after the phone has slept is reported to the server', async () => {
  const { clock, sessionManager, getSession } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  const post = jest.spyOn(getSession().api, 'post').mockImplementation();
  sessionManager.recordActivity();

  clock.phoneTime += 14 * MINUTE_MS;
  sessionManager.recordActivity();

  expect(post).toHaveBeenCalledTimes(2);
});

test('touches within a minute share one report', async () => {
  const { clock, sessionManager, getSession } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  const post = jest.spyOn(getSession().api, 'post').mockImplementation();
  sessionManager.recordActivity();

  clock.advanceTime(MINUTE_MS - 1);
  sessionManager.recordActivity();

  expect(post).toHaveBeenCalledTimes(1);
});

test.each(['storage', 'secureStorage'] as const)(
  'a sign-in succeeds while %s refuses writes',
  async storageName => {
    const { services, sessionManager, getSession } = await launchSessionManager();
    jest.spyOn(services[storageName], 'setItem').mockRejectedValue(new Error('disk is full'));

    await sessionManager.startSession(LOGIN);

    expect(await getSession().credentials.getAccessToken()).toBe(LOGIN.accessToken);
  },
);

test('tokens rotate while the keychain refuses writes', async () => {
  const { services, sessionManager, getSession } = await launchSessionManager();
  await sessionManager.startSession(LOGIN);
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  expect(await getSession().credentials.refreshTokens()).toBe('new token');
});
