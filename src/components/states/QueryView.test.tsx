import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { NetworkError } from '@/api/errors';
import { createApiError } from '@test/answerQueueFakes';
import { pressButton } from '@test/interactions';
import { type QuerySource, renderQuery } from '@test/renderQuery';

import { QueryView } from './QueryView';
import { Text } from '../common/Text';

const NAMES = ['Ama'];

function renderNames(source: QuerySource<string[]>): Promise<void> {
  return renderQuery(source, query => (
    <QueryView query={query} empty={<Text>Nobody yet</Text>}>
      {names => <Text>{names.join()}</Text>}
    </QueryView>
  ));
}

afterEach(() => onlineManager.setOnline(true));

test('a pending query shows a skeleton', async () => {
  await renderNames({ queryFn: () => new Promise(() => {}) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty array shows the empty state', async () => {
  await renderNames({ queryFn: async () => [] });

  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

test('a failed query loads its content on retry', async () => {
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError('timeout'))
    .mockResolvedValue(NAMES);
  await renderNames({ queryFn });

  await pressButton('Try again');

  expect(await screen.findByText('Ama')).toBeOnTheScreen();
});

test('a failed refresh keeps the cached content', async () => {
  await renderNames({
    queryFn: () => Promise.reject(new NetworkError('timeout')),
    initialData: NAMES,
  });
  await screen.findByText(/^Could not refresh/);

  expect(screen.getByText('Ama')).toBeOnTheScreen();
});

test('a forbidden query hides the cached content', async () => {
  await renderNames({
    queryFn: () => Promise.reject(createApiError(403, 'forbidden')),
    initialData: NAMES,
  });
  await screen.findByText('Not allowed');

  expect(screen.queryByText('Ama')).toBeNull();
});

test('offline, a query without cached content says so', async () => {
  onlineManager.setOnline(false);

  await renderNames({ queryFn: async () => NAMES });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('offline, cached content shows its age', async () => {
  onlineManager.setOnline(false);

  await renderNames({
    queryFn: async () => NAMES,
    initialData: NAMES,
    initialDataUpdatedAt: Date.now() - 5 * 60_000,
  });

  expect(screen.getByText('Offline. Updated 5 minutes ago.')).toBeOnTheScreen();
});

test('a failed secondary query shows a banner instead of a heading', async () => {
  const queryFn = () => Promise.reject(new NetworkError('timeout'));

  await renderQuery({ queryFn }, query => (
    <QueryView query={query} isSecondary>
      {() => null}
    </QueryView>
  ));
  await screen.findByText(/^This did not load/);

  expect(screen.queryByRole('heading')).toBeNull();
});
