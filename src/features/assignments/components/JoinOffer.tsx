import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Card,
  Column,
  DetailRow,
  HeroCard,
  Logo,
  NameHeading,
  Row,
  Text,
} from '@/components';
import { ResultsVisibilityNotice } from '@/components/joining/ResultsVisibilityNotice';
import { useLogoUri } from '@/hooks/useLogoUri';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { describeAssessment } from '../labels';

export function JoinOffer({ preview }: { preview: Schemas['JoinCodePreview'] }): ReactElement {
  const { assignment, branding, hasJoined } = preview;
  const { assessment, price, currency } = assignment;
  const logoUri = useLogoUri(branding.logoUrl);
  return (
    <>
      <HeroCard>
        <Row>
          <Logo size={52} imageUri={logoUri} />
          <Column isFilling>
            <Text variant="caption" color="onPrimary">
              {branding.name}
            </Text>
            <NameHeading color="onPrimary">{assessment.title}</NameHeading>
          </Column>
        </Row>
      </HeroCard>
      {hasJoined && <Banner tone="success" message="You have already joined this assessment." />}
      {!hasJoined && assignment.isFull && (
        <Banner
          tone="warning"
          message={`There are no places left. Ask ${branding.name} about more.`}
        />
      )}
      <Card>
        <DetailRow label="Length" value={describeAssessment(assessment)} />
        <DetailRow label="Opens" value={formatDateTime(assignment.opensAt)} />
        <DetailRow label="Closes" value={formatDateTime(assignment.closesAt)} />
        <DetailRow label="Price" value={price ? formatMoney(price, currency) : 'Free for you'} />
        {price ? (
          <Text variant="caption" color="muted">
            Joining is free. You pay before you start.
          </Text>
        ) : null}
      </Card>
      <ResultsVisibilityNotice institutionName={branding.name} />
    </>
  );
}
