import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, test } from '../preview';
import {
  acceptInvitation,
  fillInviteCode,
  registerFounder,
  signInWithMfa,
  signOut,
} from '../steps/accounts';
import { chooseAssignedGroup } from '../steps/assignments';
import { chooseLogo, fillWizardDetails } from '../steps/institutions';

const FOUNDER = { fullName: 'Selasi Doe', email: 'selasi@volta.example' };
const CANDIDATE = { fullName: 'Zoé Diallo', email: 'zoe@volta.example' };
const INSTITUTION_NAME = 'Volta Skills Agency';
const BRAND_COLOR = { hex: '#1A5E9A', rgb: 'rgb(26, 94, 154)' };
const GROUP_NAME = 'Evening Class';
const ASSESSMENT_TITLE = 'Career Interests';
const ITEM_COUNT = 60;
const LAST_POSITION_BEFORE_RELOAD = 25;

test('a new institution sells a test, and its candidate reads a branded result', async ({
  preview,
}) => {
  test.slow();
  const totpSecret = await test.step('register', () => registerFounder(preview, FOUNDER));
  await test.step('create the institution', () => createInstitution(preview));

  await preview.signIn(ACCOUNTS.operator);
  await test.step('approve it', () => approveInstitution(preview));
  await signOut(preview);

  await signInWithMfa(preview, FOUNDER.email, totpSecret);
  await test.step('subscribe and set a price', () => subscribeToAssessment(preview));
  await test.step('invite a candidate to a new group', () => inviteCandidate(preview));
  await test.step('assign the test', () => assignCandidatePaidTest(preview));
  await signOut(preview);

  await test.step('join with the mailed code', () => joinInstitution(preview));
  await test.step('pay', () => payForTest(preview));
  await test.step('answer, reload and resume', () => takeTestWithReload(preview));
  await test.step('submit and read the result', () => submitAnswers(preview));
  await preview.openApp();
  await signOut(preview);

  await signInWithMfa(preview, FOUNDER.email, totpSecret);
  await expect(preview.page.getByLabel('Completion: 100%')).toBeVisible();
  // GHS 200, less the wholesale cost of 60 and the platform fee of 20.
  await expect(preview.page.getByLabel(/^Revenue this month: \D*120\.00$/)).toBeVisible();
});

async function expectBrandedHeader({ page }: Preview): Promise<void> {
  const header = page.getByRole('banner').last();
  await expect(header).toHaveCSS('background-color', BRAND_COLOR.rgb);
  await expect(header.getByLabel(`${INSTITUTION_NAME} logo`)).toBeVisible();
}

async function createInstitution(preview: Preview): Promise<void> {
  await fillWizardDetails(preview, INSTITUTION_NAME);
  await preview.pressButton('Continue');
  await chooseLogo(preview);
  await preview.fillField('Primary color', BRAND_COLOR.hex);
  await preview.pressButton('Continue');
  await preview.pressButton('Create center');
  await expect(preview.getText('Waiting for approval')).toBeVisible();
  await expectBrandedHeader(preview);
}

async function approveInstitution(preview: Preview): Promise<void> {
  await preview.openTab('Institutions');
  await preview.pressButton(INSTITUTION_NAME);
  await preview.pressButton(/^Approve$/);
  await preview.pressButton('Approve now');
  await expect(preview.page.getByRole('button', { name: /^Approve( now)?$/ })).toHaveCount(0);
  await preview.pressButton('Go back');
}

async function subscribeToAssessment(preview: Preview): Promise<void> {
  await preview.openTab('Catalog');
  await expect(preview.getText('Work Values')).toBeVisible();
  await preview.pressButton(/^Interests$/);
  await expect(preview.getText('Work Values')).toBeHidden();
  await preview.pressButton(ASSESSMENT_TITLE);
  await preview.fillField('Your price per candidate', '200');
  await preview.pressButton(/^Subscribe$/);
  await expect(preview.getText('Assign to candidates')).toBeVisible();
  await preview.pressButton('Go back');
}

async function inviteCandidate(preview: Preview): Promise<void> {
  await preview.openTab('Groups');
  await preview.pressButton('Add a group');
  await preview.fillField('Name', GROUP_NAME);
  await preview.pressButton('Add group');
  await preview.pressButton(new RegExp(`^${GROUP_NAME}`));
  await preview.pressButton('Invite a candidate');
  await preview.fillField('Full name', CANDIDATE.fullName);
  await preview.fillField('Email', CANDIDATE.email);
  await preview.pressButton('Send invitation');
  await expect(preview.page.getByRole('button', { name: CANDIDATE.fullName })).toBeVisible();
  await preview.pressButton('Go back');
}

async function assignCandidatePaidTest(preview: Preview): Promise<void> {
  await preview.openTab('Home');
  await preview.pressButton('Assign test');
  await preview.pressButton('Assessment:');
  await preview.chooseOption(ASSESSMENT_TITLE);
  await chooseAssignedGroup(preview, GROUP_NAME);
  await preview.chooseOption('Candidate');
  await preview.pressButton('Review');
  await preview.pressButton('Send invitations');
  await expect(preview.page.getByLabel('Invited: 1')).toBeVisible();
  await preview.pressButton('Go back');
}

async function joinInstitution(preview: Preview): Promise<void> {
  await fillInviteCode(preview, await preview.server.readMailedCode(CANDIDATE.email));
  await preview.pressButton('Continue');
  await acceptInvitation(preview);
  await expect(preview.page.getByLabel('Assessments tab')).toBeVisible();
  await expectBrandedHeader(preview);
}

async function payForTest(preview: Preview): Promise<void> {
  await preview.pressButton(ASSESSMENT_TITLE);
  await preview.pressButton(/^Buy for .*200/);
  await preview.pressButton(/^Pay .*200/);
  await expect(preview.getText('Payment received')).toBeVisible();
  await preview.pressButton(/^Done$/);
}

async function takeTestWithReload(preview: Preview): Promise<void> {
  await preview.pressButton('Start test');
  await answerItems(preview, 1, LAST_POSITION_BEFORE_RELOAD);
  await expectItemPosition(preview, LAST_POSITION_BEFORE_RELOAD + 1);
  await preview.openApp();
  await preview.pressButton('Continue');
  await answerItems(preview, LAST_POSITION_BEFORE_RELOAD + 1, ITEM_COUNT);
}

async function answerItems(
  preview: Preview,
  firstPosition: number,
  lastPosition: number,
): Promise<void> {
  for (let position = firstPosition; position <= lastPosition; position++) {
    await expectItemPosition(preview, position);
    await preview.page.getByRole('radio').nth(3).click();
  }
}

async function expectItemPosition(preview: Preview, position: number): Promise<void> {
  await expect(preview.getText(`Question ${position} of ${ITEM_COUNT}`)).toBeVisible();
}

async function submitAnswers(preview: Preview): Promise<void> {
  await preview.pressButton('Finish');
  await preview.pressButton(/^Submit$/);
  await preview.pressButton('Submit answers');
  const chart = preview.page.getByRole('img', { name: /^Scores: Realistic 4.*Conventional 4/ });
  await expect(chart).toBeVisible();
}
