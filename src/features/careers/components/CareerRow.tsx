import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, IconButton, layout, ListRow, Row, Text } from '@/components';
import { OccupationIcon } from '@/components/careers/OccupationIcon';
import { describeMatchReason, getFitBadge } from '@/components/careers/careerLabels';
import { useSetCareerChoice } from '@/hooks/api/useCareers';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';

interface CareerRowProps {
  career: Schemas['CareerSummary'];
  /** Shown beside the fit. */
  caption: string;
  candidateId: string;
  attemptId?: string;
}

export function CareerRow({
  career,
  caption,
  candidateId,
  attemptId,
}: CareerRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { isOwn } = useViewedCandidate(candidateId);
  const badge = getFitBadge(career);
  return (
    <ListRow
      title={career.title}
      subtitle={career.fitLevel && describeMatchReason(career)}
      leading={<OccupationIcon occupation={career} />}
      accessory={isOwn && <ChoiceButton career={career} />}
      onPress={() =>
        navigation.navigate('Career', { candidateId, occupationId: career.id, attemptId })
      }
    >
      <Row gap="sm" isWrapping>
        {badge && <Badge {...badge} />}
        <Text variant="small" color="muted" style={layout.shrink}>
          {caption}
        </Text>
      </Row>
    </ListRow>
  );
}

const CHOICE_ACTIONS = {
  none: { verb: 'Save', icon: 'bookmark-outline', nextChoice: 'saved' },
  saved: { verb: 'Unsave', icon: 'bookmark', nextChoice: null },
  dismissed: { verb: 'Restore', icon: 'restore', nextChoice: null },
} as const;

function ChoiceButton({ career }: { career: Schemas['CareerSummary'] }): ReactElement {
  const setChoice = useSetCareerChoice();
  const { verb, icon, nextChoice } = CHOICE_ACTIONS[career.choice ?? 'none'];
  return (
    <IconButton
      icon={icon}
      label={`${verb} ${career.title}`}
      color={career.choice ? 'brand' : 'muted'}
      isDisabled={setChoice.isPending}
      onPress={() => setChoice.mutate({ career, choice: nextChoice })}
    />
  );
}
