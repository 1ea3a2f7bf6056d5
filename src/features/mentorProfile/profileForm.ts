import { array, type InferType, mixed, number, object, string } from 'yup';

import type { Schemas } from '@/api/types';
import type { MentorProfile } from '@/hooks/api/useMentors';
import { createTextSchema } from '@/utils/validation';

const MAX_LANGUAGE_COUNT = 8;
const MAX_INTEREST_COUNT = 3;
const MAX_MENTEE_LIMIT = 500;
const MAX_LOCATION_LENGTH = 500;

export const profileSchema = object({
  headline: createTextSchema('Say what you do'),
  about: string().trim().defined(),
  languages: createTextSchema('Enter at least one language').test(
    'count',
    `Enter 1 to ${MAX_LANGUAGE_COUNT} languages`,
    text => isWithinLimit(parseLanguages(text).length, MAX_LANGUAGE_COUNT),
  ),
  interestAreas: array(mixed<Schemas['Interest']>().required())
    .required()
    .min(1, 'Choose at least one')
    .max(MAX_INTEREST_COUNT, `Choose at most ${MAX_INTEREST_COUNT}`),
  menteeLimit: string()
    .defined()
    .test('range', `Enter a number from 1 to ${MAX_MENTEE_LIMIT}`, text =>
      isWithinLimit(Number(text), MAX_MENTEE_LIMIT),
    ),
  sessionLengthMin: number().required(),
  location: createTextSchema('Enter a place or a meeting link', MAX_LOCATION_LENGTH),
});

export type ProfileValues = InferType<typeof profileSchema>;

export function createProfileValues(profile: MentorProfile | null | undefined): ProfileValues {
  return {
    headline: profile?.headline ?? '',
    about: profile?.about ?? '',
    languages: profile?.languages.join(', ') ?? '',
    interestAreas: profile?.interestAreas ?? [],
    menteeLimit: String(profile?.menteeLimit ?? 10),
    sessionLengthMin: profile?.sessionLengthMin ?? 30,
    location: profile?.location ?? '',
  };
}

export function createProfileRequest(values: ProfileValues): Schemas['MentorProfileFields'] {
  return {
    ...values,
    languages: parseLanguages(values.languages),
    menteeLimit: Number(values.menteeLimit),
  };
}

function parseLanguages(text: string): string[] {
  return text
    .split(',')
    .map(language => language.trim())
    .filter(Boolean);
}

function isWithinLimit(count: number, limit: number): boolean {
  return Number.isInteger(count) && count >= 1 && count <= limit;
}
