import { TOTP } from 'otpauth';

import type { ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';

import accounts from './accounts.json';

export type TestAccount = (typeof accounts)[number];

export const TOTP_PERIOD_MS = 30_000;

function getAccount(email: string): TestAccount {
  const account = accounts.find(candidate => candidate.email === email);
  if (!account) {
    throw new Error(`accounts.json has no entry for ${email}`);
  }
  return account;
}

export const ACCOUNTS = {
  operator: getAccount('noor@pathloom.example'),
  admin: getAccount('ama@northgate.example'),
  groupManager: getAccount('daniel@northgate.example'),
  mentor: getAccount('kwame@northgate.example'),
  candidate: getAccount('elodie@northgate.example'),
  secondCandidate: getAccount('yaw@northgate.example'),
  otherAdmin: getAccount('efua@akoma.example'),
  otherCandidate: getAccount('kojo@akoma.example'),
};

export function generateTotpCode(secret: string, timestamp: number): string {
  return new TOTP({ secret }).generate({ timestamp });
}

/** Signs in through the real login and MFA routes. */
export async function logInAs(
  publicApi: ApiClient,
  account: TestAccount,
  currentTime: number,
): Promise<Schemas['CompletedLogin']> {
  const { email, password, institutionCode, totpSecret } = account;
  const result = await publicApi.post('/auth/login', {
    body: { email, password, institutionCode, deviceName: 'Test login' },
  });
  if (result.status === 'authenticated') {
    return result;
  }
  if (result.status !== 'mfa_required' || !totpSecret) {
    throw new Error(`login of ${email} returned status ${result.status}`);
  }
  const verifyCodeAt = (timestamp: number) =>
    publicApi.post('/auth/mfa/verify', {
      body: { mfaToken: result.mfaToken, code: generateTotpCode(totpSecret, timestamp) },
    });
  try {
    return await verifyCodeAt(currentTime);
  } catch (error) {
    // A code is accepted once, so a second sign-in within its period needs the next one.
    if (hasErrorCode(error, 'code_already_used')) {
      return verifyCodeAt(currentTime + TOTP_PERIOD_MS);
    }
    throw error;
  }
}
