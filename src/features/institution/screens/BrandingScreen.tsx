import type { ReactElement } from 'react';

import {
  BrandThemeProvider,
  Button,
  ErrorBanner,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '@/components';
import { useChangeBranding } from '@/hooks/api/useInstitutionSettings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useInstitution } from '@/hooks/useSession';

import { BrandingFields } from '../components/BrandingFields';
import { useBrandingDraft } from '../useBrandingDraft';

export function BrandingScreen(): ReactElement {
  const institution = useInstitution();
  const draft = useBrandingDraft(institution);
  const changeBranding = useChangeBranding();
  const leaveScreen = useDiscardGuard(draft.isDirty);

  function saveBranding(): void {
    changeBranding.mutate(
      { ...draft.colors, logo: draft.logo, removesLogo: draft.logo === null },
      { onSuccess: () => leaveScreen() },
    );
  }

  return (
    <BrandThemeProvider colors={draft.colors}>
      <Screen
        header={<ScreenHeader title="Branding" backKind="close" />}
        footer={
          <>
            <ErrorBanner error={changeBranding.error} />
            <Button
              label="Save branding"
              isDisabled={!draft.isValid}
              isBusy={changeBranding.isPending}
              onPress={saveBranding}
            />
          </>
        }
      >
        <ScrollBody>
          <Text color="muted">
            Candidates see your logo and colors in the app, in emails and on their reports.
          </Text>
          <BrandingFields name={institution.name} draft={draft} />
        </ScrollBody>
      </Screen>
    </BrandThemeProvider>
  );
}
