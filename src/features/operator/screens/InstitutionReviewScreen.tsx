import type { ReactElement } from 'react';

import {
  Avatar,
  Badge,
  Banner,
  Card,
  DetailRow,
  IconCircle,
  ListCard,
  ListRow,
  QueryBody,
  Screen,
  ScreenHeader,
  Section,
} from '@/components';
import { type InstitutionReview, useInstitutionReview } from '@/hooks/api/useOperatorInstitutions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate, formatTimeZone } from '@/utils/dates';

import { InstitutionActions } from '../components/InstitutionActions';
import { InstitutionHero } from '../components/InstitutionHero';

export function InstitutionReviewScreen(): ReactElement {
  const { institutionId } = useRouteParams<'InstitutionReview'>();
  const navigation = useStackNavigation();
  const query = useInstitutionReview(institutionId);
  return (
    <Screen
      header={<ScreenHeader title="Institution" />}
      footer={query.data && <InstitutionActions institution={query.data} />}
    >
      <QueryBody query={query}>
        {institution => (
          <>
            <InstitutionHero institution={institution} />
            {institution.status === 'suspended' && (
              <Banner
                tone="danger"
                icon="pause-circle-outline"
                message={`Suspended: ${institution.suspensionReason}`}
              />
            )}
            {!institution.isCurrencyConfigured && (
              <Banner
                tone="warning"
                message={`${institution.currency.code} needs an exchange rate and payment instructions first.`}
                action={{
                  label: 'Set up',
                  onPress: () =>
                    navigation.navigate('CurrencyEditor', {
                      currencyCode: institution.currency.code,
                    }),
                }}
              />
            )}
            <Card>
              <DetailRow label="Registered" value={formatDate(institution.createdAt)} />
              <DetailRow label="Code" value={institution.code} />
              <DetailRow label="Currency" value={institution.currency.code} />
              <DetailRow label="Time zone" value={formatTimeZone(institution.timeZone)} />
              <DetailRow
                label="Self-registration"
                value={institution.allowsSelfRegistration ? 'On' : 'Off'}
              />
            </Card>
            <AdminSection institution={institution} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function AdminSection({ institution }: { institution: InstitutionReview }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section title="Administrators">
      <ListCard>
        {institution.admins.map(({ id, fullName, email, status }) => (
          <ListRow
            key={id}
            title={fullName}
            subtitle={email}
            leading={<Avatar name={fullName} />}
            trailing={status === 'invited' && <Badge label="Invited" tone="warning" />}
          />
        ))}
        {!institution.hasActiveAdmin && (
          <ListRow
            title="Appoint an administrator"
            subtitle={
              institution.admins.length > 0
                ? 'This revokes any open invitation above'
                : 'Nobody can manage this institution'
            }
            leading={<IconCircle icon="account-alert-outline" tone="danger" />}
            onPress={() => navigation.navigate('AppointAdmin', { institutionId: institution.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
