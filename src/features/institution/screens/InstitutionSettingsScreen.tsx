import type { ReactElement } from 'react';

import {
  Card,
  IconCircle,
  ListCard,
  ListRow,
  QueryBody,
  Screen,
  ScreenHeader,
  Section,
  SwitchRow,
  Text,
} from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { INSTITUTION_TYPES } from '@/components/institution/institutionTypes';
import {
  useChangeInstitutionSettings,
  useInstitutionSettings,
} from '@/hooks/api/useInstitutionSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatTimeZone } from '@/utils/dates';

import { InstitutionCodeCard } from '../components/InstitutionCodeCard';

export function InstitutionSettingsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useInstitutionSettings();
  const changeSettings = useChangeInstitutionSettings();
  // The switch holds the requested position until the saved one has been fetched.
  const isSaving = changeSettings.isPending || (changeSettings.isSuccess && query.isFetching);
  const requestedChange = isSaving ? changeSettings.variables : undefined;

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <QueryBody query={query}>
        {settings => (
          <>
            <InstitutionStatusBanner />
            {settings.suspensionReason ? (
              <Card>
                <Text variant="label" color="muted">
                  Reason for the suspension
                </Text>
                <Text>{settings.suspensionReason}</Text>
              </Card>
            ) : null}
            <ListCard>
              <ListRow
                title={settings.name}
                subtitle={`${formatTimeZone(settings.timeZone)} time · ${settings.currency.code}`}
                leading={<IconCircle icon={INSTITUTION_TYPES[settings.type].icon} />}
                onPress={() => navigation.navigate('InstitutionDetails')}
              />
              <ListRow
                title="Branding"
                subtitle="Logo and colors"
                leading={<IconCircle icon="palette-outline" tone="accent" />}
                onPress={() => navigation.navigate('Branding')}
              />
              <SwitchRow
                title="Self-registration"
                subtitle="Let anyone with your code join as a candidate"
                leading={<IconCircle icon="account-plus-outline" tone="success" />}
                value={requestedChange?.allowsSelfRegistration ?? settings.allowsSelfRegistration}
                isDisabled={changeSettings.isPending || settings.status === 'suspended'}
                onChange={allowsSelfRegistration =>
                  changeSettings.mutate({ allowsSelfRegistration })
                }
              />
            </ListCard>
            <Section title="Institution code">
              <InstitutionCodeCard settings={settings} />
            </Section>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
