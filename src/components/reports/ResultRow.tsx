import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';
import { formatList } from '@/utils/text';

import { AssessmentIcon } from '../common/AssessmentIcon';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Row } from '../layout/Flex';
import { ListRow } from '../lists/ListRow';

interface ResultRowProps {
  result: Schemas['ResultSummary'];
  /** `candidate` suits a list of several people's results of one assessment. */
  titleKind?: 'assessment' | 'candidate';
}

/** A scored attempt that opens its report. */
export function ResultRow({ result, titleKind = 'assessment' }: ResultRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { attemptId, assessment, candidateName, hasIdenticalAnswers, isSyncedLate } = result;
  const showsCandidate = titleKind === 'candidate';
  const subtitleLines = [formatList(result.topScaleNames.flat()), formatDate(result.submittedAt)];
  return (
    <ListRow
      title={showsCandidate ? candidateName : assessment.title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={
        showsCandidate ? (
          <Avatar name={candidateName} />
        ) : (
          <AssessmentIcon category={assessment.category} />
        )
      }
      onPress={() => navigation.navigate('IndividualReport', { attemptId })}
    >
      {(hasIdenticalAnswers || isSyncedLate) && (
        <Row gap="xs" isWrapping>
          {hasIdenticalAnswers && (
            <Badge label="All answers the same" tone="warning" icon="flag-outline" />
          )}
          {isSyncedLate && <Badge label="Synced late" icon="clock-alert-outline" />}
        </Row>
      )}
    </ListRow>
  );
}
