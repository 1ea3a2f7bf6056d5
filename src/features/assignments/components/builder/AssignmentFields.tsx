import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { AssessmentIcon, ChoiceTiles, SelectField } from '@/components';
import { useInstitution } from '@/hooks/useSession';

import { AudienceFields } from './AudienceFields';
import { useFieldProps } from './useFieldProps';
import type { AssignmentValues } from '../../assignmentForm';
import { describeEntitlement, describeTimeZone, PAYER_LABELS } from '../../labels';
import { DateTimeFields } from '../DateTimeFields';

const PAYER_OPTIONS = [
  { value: 'institution', label: PAYER_LABELS.institution, icon: 'office-building-outline' },
  { value: 'candidate', label: PAYER_LABELS.candidate, icon: 'account-cash-outline' },
] as const;

interface AssignmentFieldsProps {
  control: Control<AssignmentValues>;
  subscriptions: Schemas['AssignableSubscription'][];
}

export function AssignmentFields({ control, subscriptions }: AssignmentFieldsProps): ReactElement {
  const { timeZone } = useInstitution();
  const subscriptionProps = useFieldProps(control, 'subscriptionId');
  const openingProps = useFieldProps(control, 'opensAt', 'closesAt');
  const closingProps = useFieldProps(control, 'closesAt');
  const payerProps = useFieldProps(control, 'payer');
  const options = subscriptions.map(subscription => ({
    value: subscription.id,
    label: subscription.assessment.title,
    description: describeEntitlement(subscription),
    leading: <AssessmentIcon category={subscription.assessment.category} />,
  }));
  return (
    <>
      <SelectField
        {...subscriptionProps}
        label="Assessment"
        icon="clipboard-text-outline"
        options={options}
        hint={options.find(option => option.value === subscriptionProps.value)?.description}
      />
      <AudienceFields control={control} />
      <DateTimeFields {...openingProps} label="Opens" />
      <DateTimeFields {...closingProps} label="Closes" hint={describeTimeZone(timeZone)} />
      <ChoiceTiles {...payerProps} label="Who pays" options={PAYER_OPTIONS} />
    </>
  );
}
