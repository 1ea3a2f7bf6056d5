import { screen } from '@testing-library/react-native';

import { renderQuery } from '@test/renderQuery';

import { PagedList } from './PagedList';
import { Text } from '../common/Text';

const MAX_MOUNTED_ROW_COUNT = 30;

test('a list of 2,000 rows mounts only those near the viewport', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) => `Row ${index + 1}`);

  await renderQuery({ queryFn: async () => rows }, query => (
    <PagedList
      query={query}
      items={query.data}
      getKey={row => row}
      renderRow={row => <Text>{row}</Text>}
      empty={<Text>No rows</Text>}
    />
  ));
  await screen.findByText('Row 14');

  expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
