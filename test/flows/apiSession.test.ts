import { createApiClient } from '@/api/client';
import { describeError } from '@/api/describeError';
import { createTokenManager } from '@/services/session/tokenManager';
import { ACCOUNTS } from '@dev/testAccounts';

import { setUpTestServer } from '../testPhone';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const server = setUpTestServer();

test('concurrent calls with an expired access token share one refresh', async () => {
  const saveRefreshToken = jest.fn().mockResolvedValue(undefined);
  const login = await server.logIn(ACCOUNTS.candidate);
  const tokenManager = createTokenManager(createApiClient(server.url), login, saveRefreshToken);
  const api = createApiClient(server.url, { ...tokenManager, onUnauthorized: jest.fn() });
  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

  await Promise.all([api.get('/me'), api.get('/me/devices'), api.get('/me/memberships')]);

  expect(saveRefreshToken).toHaveBeenCalledTimes(1);
});

test('a 403 reads "Not allowed"', async () => {
  const candidateApi = await server.createClient(ACCOUNTS.candidate);

  expect(await candidateApi.get('/staff').catch(describeError)).toBe('Not allowed');
});
