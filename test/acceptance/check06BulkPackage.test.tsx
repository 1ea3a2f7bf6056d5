import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { assignToTwoCandidates, buyOneSeatPackage } from '../bulkPackage';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('assigning 2 candidates from a package with 1 seat asks to buy more and assigns nothing', async () => {
  const fetchPackageUsage = await buyOneSeatPackage(server);
  await launchApp(server, ACCOUNTS.admin);

  await assignToTwoCandidates();

  expect(await screen.findByText('Buy more seats?')).toBeOnTheScreen();
  expect(await fetchPackageUsage()).toEqual({ seatsRemaining: 1, attemptCounts: [] });
});
