import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { fillField, pressButton, pressControl } from '../interactions';
import { createRosterFile } from '../rosterFiles';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const server = setUpTestServer();

async function createGroup(name: string, candidateCount: number) {
  const api = await server.createClient(ACCOUNTS.admin);
  const { id } = await api.post('/groups', { body: { name, kind: 'other' } });
  if (candidateCount > 0) {
    await api.post('/groups/{group_id}/roster-imports', {
      path: { group_id: id },
      form: { file: createRosterFile(candidateCount) },
    });
  }
  async function countCandidates(): Promise<number> {
    return (await api.get('/candidate-counts', { query: { groupId: id } })).totalCount;
  }
  return { id, countCandidates };
}

async function openAsAdmin(linkPath: string): Promise<TestPhone> {
  const phone = await launchApp(server, ACCOUNTS.admin);
  await screen.findByLabelText('Groups tab');
  await openDeepLink(linkPath);
  return phone;
}

describe('a selection', () => {
  async function selectWholeGroup(candidateCount = 2) {
    const group = await createGroup(randomUUID(), candidateCount);
    await openAsAdmin(`groups/${group.id}`);
    await pressButton('Select candidates');
    await pressButton('Select all');
    await screen.findByText(`${candidateCount} selected`);
    return group;
  }

  test('moves candidates beyond the loaded page', async () => {
    const target = await createGroup('Admitted', 0);
    await selectWholeGroup(60);

    await pressButton('Move');
    await pressControl('radio', 'Admitted');

    await screen.findByText('60 candidates moved');
    expect(await target.countCandidates()).toBe(60);
  });

  test('is removed from its group', async () => {
    const group = await selectWholeGroup();

    await pressButton('Remove');
    await pressButton('Remove from group');

    await screen.findByText('No candidates yet');
    expect(await group.countCandidates()).toBe(0);
  });

  test('becomes the target of a new assignment', async () => {
    await selectWholeGroup();

    await pressButton('Assign');

    expect(await screen.findByLabelText('Individual candidates: 2 candidates')).toBeOnTheScreen();
  });

  test('is carried to the choice of a mentor', async () => {
    await selectWholeGroup();

    await pressButton('Mentor');

    expect(await screen.findByText(/will see the results of 2 candidates/)).toBeOnTheScreen();
  });

  test('is reminded only where an assessment is unfinished', async () => {
    const api = await server.createClient(ACCOUNTS.admin);
    const group = await createGroup('Revision Club', 1);
    const query = { search: ACCOUNTS.secondCandidate.email };
    const { candidateIds } = await api.get('/candidate-ids', { query });
    await api.post('/candidate-moves', { body: { candidateIds, targetGroupId: group.id } });
    await openAsAdmin(`groups/${group.id}`);
    await pressButton('Select candidates');
    await pressButton('Select all');

    await pressButton('Remind');

    expect(await screen.findByText('1 reminder sent')).toBeOnTheScreen();
  });
});

describe('an invited candidate', () => {
  async function openNewCandidate(email: string): Promise<void> {
    const api = await server.createClient(ACCOUNTS.admin);
    const { id } = await api.post('/candidates', { body: { fullName: 'Xolani Dube', email } });
    await server.readMailedCode(email);
    await openAsAdmin(`candidates/${id}`);
  }

  test('receives the invitation at a corrected address', async () => {
    await openNewCandidate('xolnai@example.org');

    await pressButton('Correct details');
    await fillField('Email', 'xolani@example.org');
    await pressButton('Save');

    await screen.findByText('Details saved');
    expect(await server.listMails('xolani@example.org')).toHaveLength(1);
  });

  test('receives a resent invitation', async () => {
    await openNewCandidate('resent@example.org');

    await pressButton('Resend invitation');

    await screen.findByText('Invitation sent again');
    expect(await server.listMails('resent@example.org')).toHaveLength(2);
  });

  test('is deactivated after a confirmation', async () => {
    await openNewCandidate('leaver@example.org');

    await pressButton('Deactivate candidate');
    await pressButton('Deactivate');

    expect(await screen.findByText('Reactivate candidate')).toBeOnTheScreen();
  });
});

test('the preview of a 2,000-row roster mounts only the visible rows', async () => {
  const group = await createGroup('New Year', 0);
  const phone = await openAsAdmin(`groups/${group.id}`);
  phone.services.pickers.pickDocument.mockResolvedValue(createRosterFile(2000));
  await pressButton('Import a list');

  await pressButton('Choose a CSV file');

  await screen.findByText('Add 2,000 candidates');
  expect((await screen.findAllByText(/^Person \d+$/)).length).toBeLessThan(40);
});
