import { screen } from '@testing-library/react-native';

import { NEW_PASSWORD, readTotpSecret } from './accountActions';
import { fillField, pressButton, pressControl } from './interactions';
import type { TestServer } from './server/testServer';

/** From the sign-in screen, creates an account with MFA and reaches the onboarding wizard. */
export async function registerFounder(server: TestServer, email: string): Promise<void> {
  await pressButton('Create an account');
  await fillField('Full name', 'Abena Ofori');
  await fillField('Email', email);
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Continue');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await server.readMailedCode(email));
  await fillField('6-digit code', await server.generateFreshTotpCode(await readTotpSecret()));
  await pressButton('I have saved my codes');
}

export async function submitInstitutionDetails(name: string, country = 'Ghana'): Promise<void> {
  await fillField('Name of your center', name);
  await pressButton(/^Country:/);
  await fillField('Search', country);
  await pressControl('radio', country);
  await pressButton('Continue');
}
