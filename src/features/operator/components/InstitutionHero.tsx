import type { ReactElement } from 'react';

import {
  BrandThemeProvider,
  Column,
  HeroCard,
  HeroStats,
  Logo,
  NameHeading,
  Row,
  Text,
} from '@/components';
import { INSTITUTION_TYPES } from '@/components/institution/institutionTypes';
import type { InstitutionReview } from '@/hooks/api/useOperatorInstitutions';
import { useLogoUri } from '@/hooks/useLogoUri';
import { formatNumber } from '@/utils/text';

import { INSTITUTION_STATUS_BADGES } from './InstitutionRow';

export function InstitutionHero({ institution }: { institution: InstitutionReview }): ReactElement {
  const logoUri = useLogoUri(institution.logoUrl);
  return (
    <BrandThemeProvider colors={institution}>
      <HeroCard>
        <Row>
          <Row aria-hidden>
            <Logo size={52} imageUri={logoUri} />
          </Row>
          <Column isFilling>
            <NameHeading color="onPrimary">{institution.name}</NameHeading>
            <Text variant="caption" color="onPrimary">
              {INSTITUTION_TYPES[institution.type].label} · {institution.countryName}
            </Text>
          </Column>
        </Row>
        <HeroStats
          stats={[
            { label: 'Status', value: INSTITUTION_STATUS_BADGES[institution.status].label },
            { label: 'Candidates', value: formatNumber(institution.candidateCount) },
          ]}
        />
      </HeroCard>
    </BrandThemeProvider>
  );
}
