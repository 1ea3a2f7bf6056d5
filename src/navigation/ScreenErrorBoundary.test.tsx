import { screen } from '@testing-library/react-native';

import { Text } from '@/components';
import { pressButton } from '@test/interactions';
import { renderWithRuntime } from '@test/renderWithRuntime';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

async function renderFailingScreen(): Promise<jest.Mock> {
  jest.spyOn(console, 'error').mockImplementation();
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw new RangeError('Invalid timezone name!');
  });
  await renderWithRuntime(
    <ScreenErrorBoundary header={<Text>Header</Text>}>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );
  return FailingScreen;
}

test('a screen that throws is replaced by an explanation', async () => {
  await renderFailingScreen();

  expect(screen.getByText('This could not be shown')).toBeOnTheScreen();
});

test('a retry mounts the screen again', async () => {
  const FailingScreen = await renderFailingScreen();
  FailingScreen.mockReturnValue(<Text>Results</Text>);

  await pressButton('Try again');

  expect(await screen.findByText('Results')).toBeOnTheScreen();
});
