import { ACCOUNTS, type TestAccount } from '@dev/testAccounts';

import type { Preview } from './preview';

/** A tab or a drawer item, and the buttons that lead from it to deeper screens, by screen name. */
interface TourStep {
  kind: 'tab' | 'drawer';
  label: string;
  details?: Record<string, string | RegExp>;
}

export interface Tour {
  account: TestAccount;
  /** The first step is the tab that opens on sign-in. */
  steps: TourStep[];
}

/** Called for each screen of a tour. It must call `openScreen` once. */
export type ScreenVisitor = (screenName: string, openScreen: () => Promise<void>) => Promise<void>;

export const TOURS: Tour[] = [
  {
    account: ACCOUNTS.admin,
    steps: [
      {
        kind: 'tab',
        label: 'Home',
        details: { assignment: 'Work Styles', progress: 'Live progress' },
      },
      { kind: 'tab', label: 'Catalog', details: { subscription: /Career Interests.*Per test/ } },
      {
        kind: 'tab',
        label: 'Groups',
        details: { group: /^Class 1/, person: '@northgate.example' },
      },
      { kind: 'tab', label: 'Reports', details: { 'group-report': /^Class 1.*finished/ } },
      { kind: 'tab', label: 'Finance' },
      ...createDrawerSteps('Assignments', 'Late submissions', 'Mentoring', 'Payments'),
      ...createDrawerSteps('Staff', 'Settings', 'Audit log', 'Support'),
    ],
  },
  {
    account: ACCOUNTS.candidate,
    steps: [
      { kind: 'tab', label: 'Assessments', details: { intro: /Reasoning Skills.*Ready/ } },
      { kind: 'tab', label: 'Results', details: { result: /^Career Interests.*Investigative/ } },
      { kind: 'tab', label: 'Mentors', details: { booking: ACCOUNTS.mentor.fullName } },
      { kind: 'tab', label: 'Profile', details: { notifications: /^Notifications(,|$)/ } },
      ...createDrawerSteps('Payments'),
    ],
  },
  {
    account: ACCOUNTS.mentor,
    steps: [
      { kind: 'tab', label: 'Home' },
      { kind: 'tab', label: 'Candidates', details: { mentee: ACCOUNTS.candidate.fullName } },
      { kind: 'tab', label: 'Sessions' },
      { kind: 'tab', label: 'Messages', details: { conversation: ACCOUNTS.candidate.fullName } },
    ],
  },
  {
    account: ACCOUNTS.operator,
    steps: [
      { kind: 'tab', label: 'Home' },
      { kind: 'tab', label: 'Institutions', details: { institution: 'Northgate College' } },
      { kind: 'tab', label: 'Catalog', details: { assessment: 'Career Interests' } },
      { kind: 'tab', label: 'Finance' },
      { kind: 'tab', label: 'Tickets' },
    ],
  },
];

function createDrawerSteps(...labels: string[]): TourStep[] {
  return labels.map(label => ({ kind: 'drawer', label }));
}

export async function walkTour(
  preview: Preview,
  { account, steps }: Tour,
  visitScreen: ScreenVisitor,
): Promise<void> {
  function openStep(step: TourStep): Promise<void> {
    if (step === steps[0]) {
      return preview.signIn(account);
    }
    return step.kind === 'tab' ? preview.openTab(step.label) : preview.openDrawerItem(step.label);
  }

  for (const step of steps) {
    const stepName = step.label.toLowerCase().replaceAll(' ', '-');
    await visitScreen(`${account.role}-${stepName}`, () => openStep(step));
    const details = Object.entries(step.details ?? {});
    for (const [detailName, buttonName] of details) {
      await visitScreen(`${account.role}-${detailName}`, () => preview.pressButton(buttonName));
    }
    const stackDepth = details.length + (step.kind === 'drawer' ? 1 : 0);
    for (let index = 0; index < stackDepth; index += 1) {
      await preview.pressButton('Go back');
    }
  }
}
