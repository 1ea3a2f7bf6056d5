import type { ReactElement } from 'react';

import { Column, ProgressBar, Row, Text } from '@/components';
import type { MentorLoad } from '@/hooks/api/useMentors';
import { calculateRatio, formatCount } from '@/utils/text';

export function MentorLoadBar({ load }: { load: MentorLoad }): ReactElement {
  const { menteeCount, menteeLimit, heldSessionCount } = load;
  const ratio = calculateRatio(menteeCount, menteeLimit ?? 0);
  const label = menteeLimit
    ? `${menteeCount} of ${formatCount(menteeLimit, 'candidate')}`
    : formatCount(menteeCount, 'candidate');
  return (
    <Column gap="xs">
      <ProgressBar ratio={ratio} label={label} color={ratio >= 1 ? 'warningFill' : 'brand'} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="small">{label}</Text>
        <Text variant="small" color="muted">
          {formatCount(heldSessionCount, 'session')} held
        </Text>
      </Row>
    </Column>
  );
}
