import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Card,
  Column,
  DetailRow,
  Divider,
  QueryBody,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { OccupationIcon } from '@/components/careers/OccupationIcon';
import { EDUCATION_LABELS, getFitBadge } from '@/components/careers/careerLabels';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useCareer } from '@/hooks/api/useCareers';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';

import { CareerActions } from '../components/CareerActions';
import { ProfileComparison } from '../components/ProfileComparison';

export function CareerScreen(): ReactElement {
  const params = useRouteParams<'Career'>();
  const { role } = useIdentity();
  const query = useCareer(params);
  const career = getAccessibleData(query);
  const hasActions = role === 'candidate' || role === 'mentor';
  return (
    <Screen
      header={<ScreenHeader title="Career" />}
      footer={
        career && hasActions && <CareerActions career={career} candidateId={params.candidateId} />
      }
    >
      <QueryBody query={query}>
        {loadedCareer => (
          <>
            <CareerOverview career={loadedCareer} />
            <ProfileComparison career={loadedCareer} isOwn={role === 'candidate'} />
            <OccupationCredits occupations={[loadedCareer]} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function CareerOverview({ career }: { career: Schemas['CareerDetail'] }): ReactElement {
  const badge = getFitBadge(career);
  return (
    <Card>
      <Row>
        <OccupationIcon occupation={career} size={56} />
        <Column gap="xs" align="flex-start" isFilling>
          <Text role="heading" variant="title">
            {career.title}
          </Text>
          {badge && <Badge {...badge} />}
        </Column>
      </Row>
      <Text>{career.description}</Text>
      <Divider />
      <DetailRow label="Usually needs" value={EDUCATION_LABELS[career.educationLevel]} />
    </Card>
  );
}
