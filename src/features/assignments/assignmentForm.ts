import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { array, date, type InferType, object, string } from 'yup';

import type { Schemas } from '@/api/types';
import type { StackParams } from '@/types/navigation';
import { parseSeatCount, SEAT_COUNT_ERROR } from '@/utils/seats';
import { getPortableTimeZone } from '@/utils/timeZones';

const DEFAULT_OPEN_MINUTES = 14 * 24 * 60;
const DEFAULT_CLOSING_HOUR = 17;

const idListSchema = array(string().required()).required();

export const assignmentSchema = object({
  subscriptionId: string().required('Choose an assessment'),
  mode: string<Schemas['EnrollmentMode']>().required(),
  groupIds: idListSchema.when(['mode', 'candidateIds'], ([mode, candidateIds], schema) =>
    mode === 'manual' && candidateIds.length === 0
      ? schema.min(1, 'Choose at least one group or candidate')
      : schema,
  ),
  candidateIds: idListSchema,
  destinationGroupId: string()
    .defined()
    .when('mode', {
      is: 'self_register',
      then: schema => schema.required('Choose the group that newcomers join'),
    }),
  seatLimit: string()
    .trim()
    .defined()
    .when('mode', {
      is: 'self_register',
      then: schema =>
        schema.test('seat-count', SEAT_COUNT_ERROR, text => !text || parseSeatCount(text) !== null),
    }),
  opensAt: date().required(),
  closesAt: date()
    .required()
    .test(
      'after-opening',
      'Choose a time after the opening',
      (closesAt, { parent }) => closesAt > parent.opensAt,
    ),
  payer: string<Schemas['Payer']>().required(),
});

export type AssignmentValues = InferType<typeof assignmentSchema>;

export function createDefaultValues(
  params: StackParams['AssignmentBuilder'],
  currentTime: number,
  timeZone: string,
): AssignmentValues {
  const opensAt = startOfMinute(currentTime);
  return {
    subscriptionId: params?.subscriptionId ?? '',
    mode: 'manual',
    groupIds: params?.groupIds ?? [],
    candidateIds: params?.candidateIds ?? [],
    destinationGroupId: '',
    seatLimit: '',
    opensAt,
    closesAt: suggestClosingTime(opensAt, timeZone),
    payer: 'institution',
  };
}

export function restoreValues(draft: Schemas['DraftContent']): AssignmentValues {
  return {
    ...draft,
    destinationGroupId: draft.destinationGroupId ?? '',
    seatLimit: String(draft.seatLimit ?? ''),
    opensAt: new Date(draft.opensAt),
    closesAt: new Date(draft.closesAt),
  };
}

/** 17:00 in `timeZone`, two weeks after `startTime`. */
export function suggestClosingTime(startTime: Date | number, timeZone: string): Date {
  const closingDay = addMinutes(startOfMinute(startTime), DEFAULT_OPEN_MINUTES);
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: getPortableTimeZone(timeZone),
  });
  const [hour = 0, minute = 0] = timeFormat.format(closingDay).split(':').map(Number);
  return addMinutes(closingDay, (DEFAULT_CLOSING_HOUR - hour) * 60 - minute);
}

/** Drops the fields that the chosen mode hides. */
export function buildCreation(
  values: AssignmentValues,
  idempotencyKey: string,
): Schemas['AssignmentCreation'] {
  const { candidateIds, destinationGroupId, seatLimit, opensAt, closesAt, ...sharedFields } =
    values;
  const modeFields =
    values.mode === 'manual'
      ? { candidateIds }
      : { destinationGroupId, seatLimit: parseSeatCount(seatLimit) };
  return {
    ...sharedFields,
    ...modeFields,
    opensAt: opensAt.toISOString(),
    closesAt: closesAt.toISOString(),
    idempotencyKey,
  };
}
