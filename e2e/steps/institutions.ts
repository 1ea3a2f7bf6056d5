import type { Preview } from '../preview';

export async function fillWizardDetails(
  preview: Preview,
  institutionName: string,
  countryName = 'Ghana',
): Promise<void> {
  await preview.fillField('Name of your center', institutionName);
  await preview.chooseOption('Training');
  await preview.pressButton('Country:');
  await preview.fillField('Search', countryName);
  await preview.chooseOption(countryName);
}

export async function chooseLogo(preview: Preview): Promise<void> {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('PNG or JPG');
  await (await fileChooser).setFiles('test/fixtures/logo.png');
}
