import type { ReactElement } from 'react';

import { Badge, type BadgeProps, BrandThemeProvider, ListRow, Logo, Row } from '@/components';
import type { InstitutionListing } from '@/hooks/api/useOperatorInstitutions';
import { useLogoUri } from '@/hooks/useLogoUri';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

export const INSTITUTION_STATUS_BADGES: Record<InstitutionListing['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export function InstitutionRow({ institution }: { institution: InstitutionListing }): ReactElement {
  const navigation = useStackNavigation();
  const logoUri = useLogoUri(institution.logoUrl);
  return (
    <ListRow
      title={institution.name}
      subtitle={`${institution.countryName} · ${formatCount(institution.candidateCount, 'candidate')}`}
      leading={
        <Row aria-hidden>
          <BrandThemeProvider colors={institution}>
            <Logo imageUri={logoUri} />
          </BrandThemeProvider>
        </Row>
      }
      trailing={<Badge {...INSTITUTION_STATUS_BADGES[institution.status]} />}
      onPress={() => navigation.navigate('InstitutionReview', { institutionId: institution.id })}
    >
      {!institution.hasActiveAdmin && (
        <Row>
          <Badge label="No admin" tone="danger" icon="alert-outline" />
        </Row>
      )}
    </ListRow>
  );
}
