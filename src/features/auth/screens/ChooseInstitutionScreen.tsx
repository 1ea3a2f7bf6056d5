import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Column, TextLink } from '@/components';
import { useApplyInstitutionCode } from '@/hooks/api/useCodes';
import { PLATFORM_BRANDING, useBranding } from '@/hooks/useBranding';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { TextCodeStep } from '../components/TextCodeStep';

export function ChooseInstitutionScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { preferencesStore } = useRuntime();
  const isBranded = useBranding() !== PLATFORM_BRANDING;
  const applyCode = useApplyInstitutionCode();

  function forgetInstitution(): void {
    preferencesStore.setState({ branding: null });
    navigation.goBack();
  }

  return (
    <TextCodeStep
      title="Your institution"
      intro={{
        icon: 'office-building-outline',
        title: 'Find your career center',
        message:
          'Enter the code that your school or employer gave you. This phone will remember it.',
      }}
      fieldLabel="Institution code"
      fieldError={
        hasErrorCode(applyCode.error, 'not_found') ? 'No institution has this code' : undefined
      }
      submission={applyCode}
      onSubmit={code => applyCode.mutate(code, { onSuccess: () => navigation.goBack() })}
    >
      {isBranded && (
        <Column align="center">
          <TextLink label="Use no institution" onPress={forgetInstitution} />
        </Column>
      )}
    </TextCodeStep>
  );
}
