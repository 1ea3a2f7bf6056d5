import type { ReactElement } from 'react';

import { Banner, Card, DetailRow } from '@/components';
import { INSTITUTION_TYPES } from '@/components/institution/institutionTypes';

import { BrandPreview } from './BrandPreview';
import type { FoundingDetails } from '../detailsSchemas';
import type { RegionChoices } from '../regionChoices';

interface WizardReviewStepProps {
  details: FoundingDetails;
  choices: RegionChoices;
  logoUri: string | null;
}

export function WizardReviewStep({
  details,
  choices,
  logoUri,
}: WizardReviewStepProps): ReactElement {
  function getChosenLabel(name: keyof RegionChoices): string {
    return choices[name].find(option => option.value === details[name])?.label ?? details[name];
  }

  return (
    <>
      <BrandPreview name={details.name} logoUri={logoUri} />
      <Card>
        <DetailRow label="Name" value={details.name} />
        <DetailRow label="Type" value={INSTITUTION_TYPES[details.type].label} />
        <DetailRow label="Country" value={getChosenLabel('country')} />
        <DetailRow label="Currency" value={getChosenLabel('currency')} />
        <DetailRow label="Time zone" value={getChosenLabel('timeZone')} />
      </Card>
      <Banner message="We review every new center and email you when yours is approved. Until then you can set up groups, prices and candidates." />
    </>
  );
}
