import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type Query, useApiQuery } from './useApiQuery';

export type InstitutionSettings = Schemas['InstitutionSettings'];
export type RegionOptions = Schemas['RegionOptions'];

export function useRegionOptions(): Query<RegionOptions> {
  return useApiQuery('/region-options');
}

export function useFoundInstitution(): Mutation<
  Schemas['InstitutionForm'],
  Schemas['FoundedInstitution']
> {
  return useApiMutation((api, form) => api.post('/institutions', { form }), {
    hasInlineError: true,
  });
}

export function useInstitutionSettings(): Query<InstitutionSettings> {
  return useApiQuery('/institution');
}

export function useChangeInstitutionSettings(): Mutation<
  Schemas['InstitutionSettingsChange'],
  InstitutionSettings
> {
  return useApiMutation((api, body) => api.patch('/institution', { body }), {
    successMessage: 'Settings saved',
  });
}

export function useChangeBranding(): Mutation<Schemas['BrandingForm'], InstitutionSettings> {
  return useApiMutation((api, form) => api.put('/institution/branding', { form }), {
    successMessage: 'Branding saved',
    hasInlineError: true,
  });
}
