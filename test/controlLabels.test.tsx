import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, TextInput } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

import { findUnlabelledControls } from './controlLabels';

test.each([
  [
    'a pressable without a role',
    <Pressable>
      <Text>Save</Text>
    </Pressable>,
  ],
  [
    'a button with only an icon',
    <Pressable role="button">
      <Icon name="close" />
    </Pressable>,
  ],
  ['a text input without a label', <TextInput />],
  ['a switch without a label', <Switch />],
])('the control check reports %s', (_description, control) => {
  render(control);
  const defects = findUnlabelledControls();
  screen.unmount();

  expect(defects).toHaveLength(1);
});
