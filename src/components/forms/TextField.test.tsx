import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithRuntime } from '@test/renderWithRuntime';

import { TextField } from './TextField';

test.each([
  [{ inputMode: 'decimal' }, '١٢٫٥٠', '12.50'],
  [{ inputMode: 'numeric' }, '۴۵۶', '456'],
  [{ inputMode: 'tel' }, '+٩٧١', '+971'],
  [{ keyboardType: 'numbers-and-punctuation' }, '-٢', '-2'],
  [{}, 'الصف ١٢', 'الصف ١٢'],
] as const)('a field with %j reports %s as %s', async (props, text, expected) => {
  const onChangeText = jest.fn();
  await renderWithRuntime(<TextField label="Value" onChangeText={onChangeText} {...props} />);

  fireEvent.changeText(screen.getByLabelText('Value'), text);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
