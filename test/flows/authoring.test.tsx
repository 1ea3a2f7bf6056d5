import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { createUploadFile } from '../fakeServices';
import { fillField, openTab, pressButton, pressControl, selectOption } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

async function saveForm(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

test('the operator writes and publishes an assessment', async () => {
  await launchApp(server, ACCOUNTS.operator);
  await openTab('Catalog');
  await pressButton('Add an assessment');
  await pressButton('Write a new one');
  await saveForm({ Title: 'Team Skills', Category: 'Readiness' });
  await pressButton('No questions yet');
  await saveForm({
    Name: 'Teamwork',
    Key: 'teamwork',
    'What it measures': 'Working with others',
    'For a low score': 'Join a team',
    'For a middle score': 'Take a role',
    'For a high score': 'Lead a team',
  });
  await pressButton('No questions yet');
  await pressControl('radio', 'One answer');
  await saveForm({
    Question: 'Do you help?',
    'Answer 1': 'No',
    'Score 1': '1',
    'Answer 2': 'Yes',
    'Score 2': '5',
  });
  await pressButton('Questions 1');
  await pressButton('Add a question');
  await pressControl('radio', 'Rating');
  await saveForm({ Question: 'I share my ideas.' });
  await screen.findByText('Questions 2');

  await pressButton('Publish');
  await pressButton('Publish now');

  expect(await screen.findByText('Published to the catalog')).toBeOnTheScreen();
});

test('an exported assessment imports as a draft', async () => {
  const { services } = await launchApp(server, ACCOUNTS.operator);
  await openTab('Catalog');
  await pressButton('Work Values');
  await pressButton('More actions');
  await pressButton('Export as JSON');
  const content = services.sharing.shareTextFile.mock.lastCall?.[0].content ?? '';
  services.pickers.pickDocument.mockResolvedValue(
    createUploadFile('values.json', 'application/json', content),
  );
  await pressButton('Go back');

  await pressButton('Add an assessment');
  await pressButton('Import a JSON file');

  expect(await screen.findByText('Questions 24')).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a new draft is priced in the chosen currency', async () => {
  await launchApp(server, ACCOUNTS.operator);
  await openTab('Catalog');
  await pressButton('Add an assessment');
  await pressButton('Write a new one');

  await selectOption('Currency', 'UGX');
  await saveForm({ Title: 'Farm Skills', Category: 'Readiness' });

  expect(await screen.findByText(/^UGX\s0$/)).toBeOnTheScreen();
});

test('the questions of a CSV file are added to a draft', async () => {
  const { services } = await launchApp(server, ACCOUNTS.operator);
  services.pickers.pickDocument.mockResolvedValue(
    createUploadFile('items.csv', 'text/csv', 'text,scale\nI ask why.,Curiosity\nI plan.,calmness'),
  );
  await openTab('Catalog');
  await pressButton('Work Styles');
  await pressButton('More actions');
  await pressButton('Duplicate');
  await screen.findByText('Edit details');
  await pressButton('Questions 30');

  await pressButton('Import from CSV');

  expect(await screen.findByText('Questions 32')).toBeOnTheScreen();
});
