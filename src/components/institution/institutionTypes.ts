import type { Schemas } from '@/api/types';

import type { IconName } from '../common/Icon';

type InstitutionType = Schemas['InstitutionType'];

export const INSTITUTION_TYPES: Record<
  InstitutionType,
  { value: InstitutionType; label: string; icon: IconName }
> = {
  school: { value: 'school', label: 'School', icon: 'school-outline' },
  corporate: { value: 'corporate', label: 'Company', icon: 'office-building-outline' },
  government: { value: 'government', label: 'Government', icon: 'bank-outline' },
  training: { value: 'training', label: 'Training', icon: 'human-male-board' },
  consulting: { value: 'consulting', label: 'Consulting', icon: 'briefcase-outline' },
  individual: { value: 'individual', label: 'Individual', icon: 'account-outline' },
};
