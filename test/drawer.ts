import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton } from './interactions';

// The drawer unhides itself through an animated prop, which the test renderer never applies.
const QUERY_OPTIONS = { includeHiddenElements: true };

export async function openDrawerItem(name: string): Promise<void> {
  await pressButton('Open menu');
  const menu = within(screen.getByLabelText('Menu', QUERY_OPTIONS));
  await fireEventAsync.press(menu.getByRole('button', { name, ...QUERY_OPTIONS }));
}
