import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithRuntime } from '@test/renderWithRuntime';

import { CodeInput } from './CodeInput';

test.each(['190 275', '١٩٠٢٧٥', '۱۹۰۲۷۵'])('typing %s completes the code 190275', async text => {
  const onComplete = jest.fn();
  await renderWithRuntime(<CodeInput value="" onChange={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

  expect(onComplete).toHaveBeenCalledWith('190275');
});
