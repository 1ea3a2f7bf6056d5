import { type ReactElement, useState } from 'react';

import {
  AssessmentIcon,
  Badge,
  Column,
  FilterChips,
  NameHeading,
  QueryBody,
  Row,
  Screen,
  ScreenHeader,
} from '@/components';
import { type OperatorAssessment, useOperatorAssessment } from '@/hooks/api/useOperatorAssessments';
import { useRouteParams } from '@/hooks/useRouteParams';

import { AssessmentFacts } from '../components/AssessmentFacts';
import { AssessmentFooter } from '../components/AssessmentFooter';
import { AssessmentMenu } from '../components/AssessmentMenu';
import { ItemList } from '../components/ItemList';
import { PublishProblems } from '../components/PublishProblems';
import { ScaleList } from '../components/ScaleList';
import { STATUS_BADGES } from '../labels';

type Panel = 'overview' | 'scales' | 'items';

export function AssessmentOverviewScreen(): ReactElement {
  const query = useOperatorAssessment(useRouteParams<'AssessmentOverview'>().assessmentId);
  const [panel, setPanel] = useState<Panel>('overview');
  const { data } = query;
  const heading = data && <Heading assessment={data} panel={panel} onChange={setPanel} />;

  return (
    <Screen
      header={
        <ScreenHeader title="Assessment" actions={data && <AssessmentMenu assessment={data} />} />
      }
      footer={
        data && <AssessmentFooter assessment={data} onPublishRefused={() => setPanel('overview')} />
      }
    >
      {data && panel === 'items' ? (
        <ItemList query={query} assessment={data} header={heading} />
      ) : (
        <QueryBody query={query}>
          {assessment => (
            <>
              {heading}
              {panel === 'scales' ? (
                <ScaleList assessment={assessment} />
              ) : (
                <>
                  <PublishProblems assessment={assessment} />
                  <AssessmentFacts assessment={assessment} />
                </>
              )}
            </>
          )}
        </QueryBody>
      )}
    </Screen>
  );
}

interface HeadingProps {
  assessment: OperatorAssessment;
  panel: Panel;
  onChange(panel: Panel): void;
}

function Heading({ assessment, panel, onChange }: HeadingProps): ReactElement {
  const { title, category, scales, items } = assessment.definition;
  const options = [
    { value: 'overview', label: 'Overview' },
    { value: 'scales', label: `Scales ${scales.length}` },
    { value: 'items', label: `Questions ${items.length}` },
  ] as const;
  return (
    <Column gap="lg">
      <Row>
        <AssessmentIcon category={category} size={56} />
        <Column isFilling gap="xs" align="flex-start">
          <NameHeading>{title}</NameHeading>
          <Badge {...STATUS_BADGES[assessment.status]} />
        </Column>
      </Row>
      <FilterChips options={options} value={panel} onChange={onChange} />
    </Column>
  );
}
