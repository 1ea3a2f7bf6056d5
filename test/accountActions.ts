import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApiClient } from '@/api/client';
import { APP_LINK_PREFIX } from '@/config/links';

import { fillField, pressButton } from './interactions';
import type { TestServer } from './server/testServer';

export const NEW_PASSWORD = 'a long new password';

export async function submitSignIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Reads the key that the MFA setup screen shows. */
export async function readTotpSecret(): Promise<string> {
  const key = await screen.findByText(/^(\w{4} ){7}\w{4}$/);
  return String(key.props.children).replaceAll(' ', '');
}

/** Creates the account of an invited `email` with NEW_PASSWORD, through the API. */
export async function redeemMailedInvitation(server: TestServer, email: string): Promise<void> {
  const code = await server.readMailedCode(email);
  await createApiClient(server.url).post('/invitations/redeem', {
    body: { code, password: NEW_PASSWORD },
  });
}

/** Delivers a link to the running app, as the phone does when the user taps one. */
export async function openDeepLink(linkPath: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: APP_LINK_PREFIX + linkPath }));
}
