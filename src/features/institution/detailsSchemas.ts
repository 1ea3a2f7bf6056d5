import { type InferType, object, string } from 'yup';

import type { Schemas } from '@/api/types';
import { createTextSchema } from '@/utils/validation';

export const detailsSchema = object({
  name: createTextSchema('Enter the name of your center'),
  currency: string().required('Choose a currency'),
  timeZone: string().required('Choose a time zone'),
});

export const foundingSchema = detailsSchema.shape({
  type: string<Schemas['InstitutionType']>().required(),
  country: string().required('Choose a country'),
});

export type FoundingDetails = InferType<typeof foundingSchema>;
