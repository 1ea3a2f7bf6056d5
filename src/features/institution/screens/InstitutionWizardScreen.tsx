import type { ReactElement } from 'react';

import { FormSkeleton, QueryFallback, Screen, ScreenHeader, ScrollBody } from '@/components';
import { useRegionOptions } from '@/hooks/api/useInstitutionSettings';

import { InstitutionWizard, WIZARD_TITLE } from '../components/InstitutionWizard';

export function InstitutionWizardScreen(): ReactElement {
  const regions = useRegionOptions();
  if (regions.data) {
    return <InstitutionWizard regions={regions.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={WIZARD_TITLE} />}>
      <ScrollBody>
        <QueryFallback query={regions} skeleton={<FormSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
