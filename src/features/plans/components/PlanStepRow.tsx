import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, Column, IconButton, ListRow, SelectionMark, Text } from '@/components';
import { useSetStepCompletion } from '@/hooks/api/usePlans';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeDay } from '@/utils/dates';

interface PlanStepRowProps {
  step: Schemas['PlanStepDetail'];
  canComplete: boolean;
  onEdit(): void;
}

export function PlanStepRow({ step, canComplete, onEdit }: PlanStepRowProps): ReactElement {
  const { title, note, dueOn, isCompleted, isOverdue, occupation, mentorName } = step;
  const currentTime = useCurrentTime();
  const setCompletion = useSetStepCompletion(step.id);
  return (
    <ListRow
      title={title}
      titleColor={isCompleted ? 'muted' : 'text'}
      subtitle={[occupation?.title, mentorName && `Added by ${mentorName}`]
        .filter(Boolean)
        .join(' · ')}
      leading={<SelectionMark isChecked={isCompleted} />}
      selection={{ role: 'checkbox', isChecked: isCompleted }}
      onPress={canComplete ? () => setCompletion.mutate(!isCompleted) : undefined}
      accessory={
        step.canEdit && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${title}`}
            color="muted"
            onPress={onEdit}
          />
        )
      }
    >
      {!isCompleted && (note || dueOn) && (
        <Column gap="sm" align="flex-start">
          {note ? <Text variant="caption">{note}</Text> : null}
          {dueOn && (
            <Badge
              icon="calendar-outline"
              tone={isOverdue ? 'warning' : 'muted'}
              label={`${isOverdue ? 'Was due' : 'Due'} ${formatRelativeDay(parseISO(dueOn), currentTime)}`}
            />
          )}
        </Column>
      )}
    </ListRow>
  );
}
