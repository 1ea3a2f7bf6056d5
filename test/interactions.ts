import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { expectLabelledControls } from './controlLabels';

type Name = string | RegExp;

/** Waits for an enabled control, then presses it. A row matches by any of its texts. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox',
  name: Name,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  expectLabelledControls();
  await fireEventAsync.press(control);
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(`${name} tab`));
}

export async function openDrawerItem(label: string): Promise<void> {
  await pressButton('Open menu');
  // The drawer unhides itself through an animated prop, which the test renderer never updates.
  const hidden = { includeHiddenElements: true };
  const drawer = within(screen.getByLabelText('Menu', hidden));
  await fireEventAsync.press(drawer.getByText(label, hidden));
}

/** Opens a SelectField and chooses one of its options. */
export async function selectOption(fieldLabel: string, optionName: Name): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', optionName);
}
