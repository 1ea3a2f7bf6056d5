import type { Schemas } from '@/api/types';
import {
  describeActivities,
  FLAT_PROFILE_EXPLANATION,
  INTERESTS,
} from '@/components/careers/careerLabels';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatList, getFirstName } from '@/utils/text';

import { formatScoreWithMaximum } from './scores';
import type { ReportDocument } from './types';

type Result = Schemas['AttemptResult'];

export function createHeadline(
  result: Result,
  isOwn: boolean,
): Pick<ReportDocument, 'headline' | 'headlineLabel'> {
  const owner = isOwn ? 'Your' : `${result.candidateName} ·`;
  const overall = result.total ?? (result.scales.length === 1 ? result.scales[0] : null);
  if (overall) {
    return {
      headlineLabel: `${owner} overall score`,
      headline: formatScoreWithMaximum(overall.score, overall),
    };
  }
  const noun = result.isInterestProfile ? 'interests' : 'scores';
  return result.topScaleNames.length > 0
    ? { headlineLabel: `${owner} top ${noun}`, headline: formatList(result.topScaleNames.flat()) }
    : { headlineLabel: `${owner} ${noun}`, headline: 'Evenly balanced' };
}

export function describeResult(result: Result, isOwn: boolean): string {
  const firstName = getFirstName(result.candidateName);
  const topNames = result.topScaleNames.flat();
  if (result.isInterestProfile) {
    return topNames.length > 0
      ? `${isOwn ? 'You like' : `${firstName} likes`} ${describeActivities(listTopInterests(result))}.`
      : FLAT_PROFILE_EXPLANATION;
  }
  const subject = isOwn ? 'You' : firstName;
  if (result.scales.length === 1) {
    return `${subject} scored ${createHeadline(result, isOwn).headline}.`;
  }
  return topNames.length > 0
    ? `${subject} scored highest in ${formatList(topNames)}.`
    : `${subject} scored the same in every area.`;
}

function describeTies(topScaleNames: readonly string[][]): string[] {
  return topScaleNames
    .filter(names => names.length > 1)
    .map(names => `${formatList(names)} are tied.`);
}

export function describeCompletion(result: Result): string {
  return [
    ...describeTies(result.topScaleNames),
    `Completed ${formatDate(result.submittedAt)}.`,
  ].join(' ');
}

export function listStaffWarnings({
  hasIdenticalAnswers,
  isSyncedLate,
  submittedAt,
}: Result): string[] {
  return [
    hasIdenticalAnswers && 'Every answer was the same, so this result may not be reliable.',
    isSyncedLate && `Synced late: the answers arrived ${formatDateTime(submittedAt)}.`,
  ].filter(warning => warning !== false);
}

function listTopInterests({ topScaleNames, scales }: Result): Schemas['Interest'][] {
  return topScaleNames
    .flat()
    .flatMap(name => scales.find(scale => scale.name === name)?.key ?? [])
    .filter((key): key is Schemas['Interest'] => key in INTERESTS);
}
