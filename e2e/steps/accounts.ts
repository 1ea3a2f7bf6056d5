import { expect } from '@playwright/test';

import type { Preview } from '../preview';

export interface Person {
  fullName: string;
  email: string;
}

const NEW_PASSWORD = 'a long new password';

export async function fillRegistrationForm(preview: Preview, person: Person): Promise<void> {
  await preview.pressButton('Create an account');
  await preview.fillField('Full name', person.fullName);
  await preview.fillField('Email', person.email);
  await preview.fillField('Password', NEW_PASSWORD);
}

export async function confirmEmail(preview: Preview, email: string): Promise<void> {
  await expect(preview.getText('Check your mail')).toBeVisible();
  await preview.fillField('6-digit code', await preview.server.readMailedCode(email));
}

export async function readTotpSecret(preview: Preview): Promise<string> {
  return (await preview.getText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
}

/** Ends on the first step of the wizard. Returns the TOTP secret. */
export async function registerFounder(preview: Preview, founder: Person): Promise<string> {
  await fillRegistrationForm(preview, founder);
  await preview.pressButton('Continue');
  await confirmEmail(preview, founder.email);
  const totpSecret = await readTotpSecret(preview);
  await enterTotpCode(preview, totpSecret);
  await preview.pressButton('I have saved my codes');
  return totpSecret;
}

export async function fillInviteCode(preview: Preview, code: string): Promise<void> {
  await preview.pressButton('I have an invite code');
  await preview.fillField('Code', code);
}

export async function acceptInvitation(preview: Preview): Promise<void> {
  await expect(preview.getText('You are invited')).toBeVisible();
  await preview.fillField('Password', NEW_PASSWORD);
  await preview.pressButton('Join');
}

export async function signInWithMfa(
  preview: Preview,
  email: string,
  totpSecret: string,
): Promise<void> {
  await preview.fillField('Email', email);
  await preview.fillField('Password', NEW_PASSWORD);
  await preview.pressButton('Sign in');
  await enterTotpCode(preview, totpSecret);
}

export async function signOut(preview: Preview): Promise<void> {
  await preview.openDrawerItem('Sign out');
  await expect(preview.getText('Sign out?')).toBeVisible();
  await preview.pressButton('Sign out');
  await expect(preview.getText('Welcome back')).toBeVisible();
}

export async function enterTotpCode(preview: Preview, secret: string): Promise<void> {
  await preview.fillField('6-digit code', await preview.server.generateFreshTotpCode(secret));
}
