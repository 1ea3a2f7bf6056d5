import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { pickImage } from '../imagePicking';
import { fillField, openDrawerItem, pressButton, pressControl } from '../interactions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const server = setUpTestServer();

async function openBrandingWithDefaultLogo(): Promise<TestPhone> {
  const phone = await launchApp(server, ACCOUNTS.otherAdmin);
  await openDrawerItem('Settings');
  await pressButton('Logo and colors');
  await pressButton('Remove logo');
  return phone;
}

test('denied photo access shows the settings hint and keeps the default logo', async () => {
  const phone = await openBrandingWithDefaultLogo();
  phone.services.pickers.pickImage.mockResolvedValue({ status: 'denied' });

  await pressButton('Logo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Akoma Training logo')).not.toBeOnTheScreen();
});

test('a logo over 1 MB is refused before the upload', async () => {
  const phone = await openBrandingWithDefaultLogo();

  await pickImage(phone, new Uint8Array(1024 * 1024 + 1));

  expect(await screen.findByText(/This image is too large/)).toBeOnTheScreen();
});

test('the shared link is a web address with the code in its fragment', async () => {
  const { services } = await launchApp(server, ACCOUNTS.otherAdmin);
  await openDrawerItem('Settings');

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/ http:\S+\/open\?institution=[\w-]+#institution\/AKOMA$/),
  );
});

test('an invited group manager is listed with the chosen group', async () => {
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openDrawerItem('Staff');

  await pressButton('Invite staff');
  await fillField('Full name', 'Esi Badu');
  await fillField('Email', 'esi.badu@example.org');
  await pressButton(/^Groups:/);
  await pressControl('checkbox', 'Digital Skills');
  await pressButton('Close sheet');
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: 'Esi Badu' })).toHaveTextContent(
    /Digital Skills/,
  );
});

test('inviting from the empty mentor list preselects the mentor role', async () => {
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openDrawerItem('Mentoring');

  await pressButton('Invite a mentor');

  expect(await screen.findByRole('radio', { name: 'Mentor' })).toBeChecked();
});

test('the operator approves an institution from Home', async () => {
  await launchApp(server, ACCOUNTS.operator);

  await pressButton('Institutions to approve');
  await pressButton('Savanna Careers');
  await pressButton('Approve');
  await pressButton('Approve now');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('the operator is asked to publish while the catalog has nothing on sale', async () => {
  const operator = await server.createClient(ACCOUNTS.operator);
  const { items } = await operator.get('/operator/assessments', { query: { status: 'active' } });
  for (const { id } of items) {
    await operator.post('/operator/assessments/{assessment_id}/deactivate', {
      path: { assessment_id: id },
    });
  }

  await launchApp(server, ACCOUNTS.operator);

  expect(await screen.findByText('Publish an assessment')).toBeOnTheScreen();
});
