import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton, pressControl, selectOption } from '../interactions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const server = setUpTestServer();

async function openInterestResult(): Promise<void> {
  const rows = await screen.findAllByText(/^Investigative.*\d{4}/);
  await fireEventAsync.press(rows[0] ?? screen.root);
}

function hasStoredRetakeReport(phone: TestPhone): boolean {
  const storedValues = [...phone.services.storage.entries.values()];
  return storedValues.some(value => /previousSubmittedAt\\?":\\?"/.test(value));
}

async function openGroupReport(): Promise<TestPhone> {
  const phone = await launchApp(server, ACCOUNTS.groupManager);
  await openTab('Reports');
  await selectOption('Assessment', 'Career Interests');
  await pressButton('Class 1');
  await screen.findByText('Score distribution');
  return phone;
}

test('a result that was never opened is readable offline', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await openTab('Results');
  await waitFor(() => expect(hasStoredRetakeReport(phone)).toBe(true));
  await phone.setOnline(false);

  await openInterestResult();

  expect(await screen.findByText('Your top interests')).toBeOnTheScreen();
});

test('a candidate saves a career and plans a step for it', async () => {
  const api = await server.createClient(ACCOUNTS.candidate);
  const path = { candidate_id: String((await api.get('/me')).membershipId) };
  await launchApp(server, ACCOUNTS.candidate);
  await openTab('Results');
  await pressButton('Career matches');
  await fillField('Search careers', 'geologist');

  await fireEventAsync.press(await screen.findByText('Geologist'));
  await pressButton('Save');
  await pressButton('Plan a step');
  await fillField('Step', 'Visit a quarry');
  await pressButton('Add to plan');
  await screen.findByText('Added to the action plan');

  const { steps } = await api.get('/candidates/{candidate_id}/plan', { path });
  expect(steps.find(step => step.title === 'Visit a quarry')?.occupation?.title).toBe('Geologist');
});

test('the PDF of a group report follows the chosen template', async () => {
  const { sharePdf } = (await openGroupReport()).services.sharing;

  await pressButton('Template');
  await pressControl('radio', 'Board meeting');
  await pressButton('Export PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.lastCall?.[0].html).toContain('Statistics');
  expect(sharePdf.mock.lastCall?.[0].html).not.toContain('Score distribution');
});

test('a manager exports a group’s results as CSV', async () => {
  const { shareTextFile } = (await openGroupReport()).services.sharing;

  await pressButton('Share');
  await pressButton('Results as CSV');

  await waitFor(() =>
    expect(shareTextFile.mock.lastCall?.[0].content).toContain(ACCOUNTS.candidate.fullName),
  );
});

test('an admin saves a template with reordered sections', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openTab('Reports');
  await pressButton('Templates');
  await pressButton('New template');

  await fillField('Template name', 'Employers');
  await pressButton('Move Summary up');
  await pressControl('checkbox', 'Benchmark');
  await pressButton('Save template');
  await screen.findByText('Template saved');

  const { items } = await api.get('/report-templates');
  expect(items.find(({ name }) => name === 'Employers')?.sections).toEqual([
    'summary',
    'chart',
    'scale_scores',
    'recommendations',
  ]);
});

test('the report of a group without results says so', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  await api.post('/groups', { body: { name: 'Applicants', kind: 'other' } });
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openTab('Groups');

  await pressButton('Actions for Applicants');
  await pressButton('Open the group report');

  expect(await screen.findByText('No results yet.')).toBeOnTheScreen();
});
