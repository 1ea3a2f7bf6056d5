import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { NetworkError } from '@/api/errors';
import {
  BrandThemeProvider,
  Button,
  EqualRow,
  ErrorBanner,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { type RegionOptions, useFoundInstitution } from '@/hooks/api/useInstitutionSettings';
import { useSwitchMembership } from '@/hooks/api/useMemberships';
import { PLATFORM_BRANDING } from '@/hooks/useBranding';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getDeviceTimeZone } from '@/utils/dates';
import { createIdempotencyKey } from '@/utils/identifiers';

import { BrandingFields } from './BrandingFields';
import { WizardDetailsStep } from './WizardDetailsStep';
import { WizardProgress } from './WizardProgress';
import { WizardReviewStep } from './WizardReviewStep';
import { type FoundingDetails, foundingSchema } from '../detailsSchemas';
import { buildRegionChoices } from '../regionChoices';
import { suggestRegion } from '../regionDefaults';
import { useBrandingDraft } from '../useBrandingDraft';

export const WIZARD_TITLE = 'Set up your center';

const STEPS = {
  details: { stepIndex: 0, title: 'About your center' },
  branding: { stepIndex: 1, title: 'Make it yours' },
  review: { stepIndex: 2, title: 'Ready to open' },
};

export function InstitutionWizard({ regions }: { regions: RegionOptions }): ReactElement {
  const choices = useMemo(() => buildRegionChoices(regions), [regions]);
  const [step, setStep] = useState<keyof typeof STEPS>('details');
  const [idempotencyKey] = useState(createIdempotencyKey);
  const form = useForm({
    resolver: yupResolver(foundingSchema),
    defaultValues: createDefaultDetails(regions),
  });
  const draft = useBrandingDraft(PLATFORM_BRANDING);
  const foundInstitution = useFoundInstitution();
  const switchMembership = useSwitchMembership();

  // An unanswered request may have succeeded, and its retry would then ignore any edit.
  const isSubmitted =
    foundInstitution.isPending ||
    foundInstitution.isSuccess ||
    foundInstitution.error instanceof NetworkError;
  const previousStep = step === 'review' ? 'branding' : 'details';
  const showPreviousStep =
    step === 'details' || isSubmitted ? undefined : () => setStep(previousStep);
  useHardwareBack(useIsFocused() ? showPreviousStep : undefined);
  useDiscardGuard((form.formState.isDirty || draft.isDirty) && !foundInstitution.isSuccess);

  function submitDetails(details: FoundingDetails): void {
    foundInstitution.mutate(
      { ...details, ...draft.colors, logo: draft.logo, idempotencyKey },
      { onSuccess: ({ membershipId }) => switchMembership.mutate({ membershipId }) },
    );
  }

  const mainActions = {
    details: { label: 'Continue', onPress: form.handleSubmit(() => setStep('branding')) },
    branding: { label: 'Continue', isDisabled: !draft.isValid, onPress: () => setStep('review') },
    review: {
      label: foundInstitution.isSuccess ? 'Open center' : 'Create center',
      onPress: form.handleSubmit(submitDetails),
    },
  };

  return (
    <BrandThemeProvider colors={draft.colors}>
      <Screen
        header={<ScreenHeader title={WIZARD_TITLE} onBack={showPreviousStep} />}
        footer={
          <>
            <ErrorBanner error={foundInstitution.error} />
            <EqualRow>
              {showPreviousStep && (
                <Button label="Back" variant="secondary" onPress={showPreviousStep} />
              )}
              <Button
                {...mainActions[step]}
                isBusy={foundInstitution.isPending || switchMembership.isPending}
              />
            </EqualRow>
          </>
        }
      >
        <ScrollBody key={step}>
          <WizardProgress {...STEPS[step]} stepCount={Object.keys(STEPS).length} />
          {step === 'details' && (
            <WizardDetailsStep form={form} countries={regions.countries} choices={choices} />
          )}
          {step === 'branding' && <BrandingFields name={form.getValues('name')} draft={draft} />}
          {step === 'review' && (
            <WizardReviewStep
              details={form.getValues()}
              choices={choices}
              logoUri={draft.logoUri}
            />
          )}
        </ScrollBody>
      </Screen>
    </BrandThemeProvider>
  );
}

function createDefaultDetails({ countries }: RegionOptions): FoundingDetails {
  const timeZone = getDeviceTimeZone();
  const country = countries.find(({ timeZoneIds }) => timeZoneIds.includes(timeZone));
  return { name: '', type: 'school', ...suggestRegion(country, timeZone) };
}
