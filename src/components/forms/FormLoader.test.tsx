import { screen } from '@testing-library/react-native';

import { renderQuery } from '@test/renderQuery';

import { FormLoader } from './FormLoader';
import { Text } from '../common/Text';

jest.mock('../layout/Screen', () => ({ Screen: () => null }));

test('a form starts from refetched data, not from the stale cache', async () => {
  await renderQuery({ initialData: 'stale', queryFn: async () => 'fresh' }, query => (
    <FormLoader title="Edit" query={query} createDraft={value => value}>
      {value => <Text>{value}</Text>}
    </FormLoader>
  ));

  expect(await screen.findByText(/stale|fresh/)).toHaveTextContent('fresh');
});
