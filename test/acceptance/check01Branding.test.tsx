import { screen, within } from '@testing-library/react-native';

import { registerFounder, submitInstitutionDetails } from '../founderActions';
import { pickImage } from '../imagePicking';
import { fillField, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('the dashboard header of a new institution shows its logo and color', async () => {
  const phone = await launchApp(server);
  await registerFounder(server, 'abena@volta.example');

  await submitInstitutionDetails('Volta Skills');
  await pickImage(phone);
  await fillField('Primary color', '#1A5E9A');
  await pressButton('Continue');
  await pressButton('Create center');

  await screen.findByLabelText('Home tab');
  const header = screen.root.find(
    node => typeof node.type === 'string' && node.props.role === 'banner',
  );
  const logo = within(header).getByLabelText('Volta Skills logo');
  expect(header).toHaveStyle({ backgroundColor: '#1A5E9A' });
  expect((await fetch(logo.props.source.uri)).headers.get('Content-Type')).toBe('image/png');
});
