import type { ApiClient } from '@/api/client';

export interface Tokens {
  /** Null after a cold start: only the refresh token is stored. */
  accessToken: string | null;
  refreshToken: string;
}

export interface TokenManager {
  getAccessToken(): Promise<string>;
  refreshTokens(): Promise<string>;
  revokeTokens(): Promise<void>;
}

export function createTokenManager(
  publicApi: ApiClient,
  initialTokens: Tokens,
  saveRefreshToken: (refreshToken: string) => Promise<void>,
): TokenManager {
  let tokens = initialTokens;
  let pendingRefresh: Promise<string> | null = null;

  async function rotateTokens(): Promise<string> {
    const newTokens = await publicApi.post('/auth/refresh', {
      body: { refreshToken: tokens.refreshToken },
    });
    await saveRefreshToken(newTokens.refreshToken);
    tokens = newTokens;
    return newTokens.accessToken;
  }

  function refreshTokens(): Promise<string> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    refreshTokens,
    getAccessToken: async () => tokens.accessToken ?? refreshTokens(),
    revokeTokens: () =>
      publicApi.post('/auth/logout', { body: { refreshToken: tokens.refreshToken } }),
  };
}
