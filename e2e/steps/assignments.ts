import type { Preview } from '../preview';

export async function chooseAssignedGroup(preview: Preview, groupName: string): Promise<void> {
  await preview.pressButton('Groups:');
  await preview.page.getByRole('checkbox', { name: groupName }).first().click();
  await preview.pressButton(/^Done$/);
}
