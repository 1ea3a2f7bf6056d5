import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import type { Preview } from '../preview';
import { test } from './support/fixtures';
import { NON_EMPTY_CONDITIONS } from './support/variants';

async function scrollToHeading(preview: Preview, name: string): Promise<void> {
  await preview.page
    .getByRole('heading', { name })
    .last()
    .evaluate(heading => {
      heading.style.scrollMarginTop = '32px';
      heading.scrollIntoView();
    });
}

/** Prints the HTML that a phone turns into a PDF, and fails if printing makes a request. */
async function printSharedPdf(preview: Preview, buttonName: string, name: string): Promise<void> {
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.pressButton(buttonName),
  ]);
  const printPage = await preview.page.context().newPage();
  const requestedUrls: string[] = [];
  printPage.on('request', request => requestedUrls.push(request.url()));
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await printPage.close();
  expect(requestedUrls).toEqual([]);
}

test('a result', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Results');
  await recorder.captureScreen('reports/results');
  await preview.page
    .getByRole('button', { name: /^Career Interests.*Investigative/ })
    .first()
    .click();
  await recorder.captureScreen('reports/result');
  await scrollToHeading(preview, 'How you compare');
  await recorder.captureAppearance('reports/result-benchmark');
  await scrollToHeading(preview, 'What each score means');
  await recorder.captureAppearance('reports/result-scales');
  await scrollToHeading(preview, 'Recommendations');
  await recorder.captureAppearance('reports/result-recommendations');
  await printSharedPdf(preview, 'Share as PDF', 'reports/result');
});

test('careers and the action plan', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Results');
  await preview.pressButton('Career matches');
  await recorder.captureScreen('careers/matches');
  await preview.pressButton('Go back');
  await preview.pressButton('Action plan');
  await recorder.captureScreen('careers/action-plan');
  await preview.pressButton('Go back');
  await preview.pressButton('Saved careers');
  await recorder.captureScreen('careers/saved');
  await preview.pressButton('Best fit');
  await recorder.captureScreen('careers/career');
  await preview.pressButton('Plan a step');
  await recorder.captureScreen('careers/step-form');
});

test('a candidate without results', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.openTab('Results');
  await preview.pressButton('Open my action plan');
  await recorder.captureAppearance('careers/action-plan-empty');
});

test('a group report', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Reports');
  await preview.pressButton('Assessment:');
  await preview.chooseOption('Career Interests');
  await recorder.captureScreen('reports/groups');
  await preview.pressButton(/^Year 12.*finished/);
  await recorder.captureScreen('reports/group-report');
  await scrollToHeading(preview, 'Statistics');
  await recorder.captureAppearance('reports/group-statistics');
  await preview.pressButton(/^Template/);
  await recorder.captureAppearance('reports/template-sheet');
  await preview.pressButton('Close sheet');
  await printSharedPdf(preview, 'Export PDF', 'reports/group-report');
  await preview.pressButton('See all');
  await recorder.captureScreen('reports/group-results');
});

test('a group without results', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton('Collapse Campus A');
  await preview.pressButton('Actions for New Intake');
  await preview.pressButton('Open the group report');
  await expect(preview.getText('No results yet.')).toBeVisible();
  await recorder.captureAppearance('reports/group-report-empty');
});

test('individual results and templates', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Reports');
  await preview.pressButton('Individuals');
  await recorder.captureScreen('reports/individuals');
  await preview.pressButton('Assessment:');
  await preview.chooseOption('Reasoning Skills');
  await preview.pressButton('Logic');
  await recorder.captureAppearance('reports/result-for-staff');
  await preview.pressButton('Go back');
  await preview.pressButton('Templates');
  await recorder.captureScreen('reports/templates', NON_EMPTY_CONDITIONS);
  await preview.pressButton('Parents’ evening');
  await recorder.captureScreen('reports/template-editor');
});
