import type { ReactElement } from 'react';

import { Avatar, Column, IconCaption, ListRow } from '@/components';
import type { MentorListing } from '@/hooks/api/useMentors';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { describeMatch, describeMentor, describeNextFreeTime } from '../mentorText';

export function MentorRow({
  mentor,
  isSuggested,
}: {
  mentor: MentorListing;
  isSuggested: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={mentor.fullName}
      subtitle={describeMentor(mentor)}
      leading={<Avatar name={mentor.fullName} size={44} />}
      trailing={null}
      onPress={() => navigation.navigate('MentorBooking', { mentorId: mentor.id })}
    >
      <Column gap="xs">
        {isSuggested && (
          <IconCaption
            icon="star-four-points-outline"
            color="success"
            text={describeMatch(mentor)}
          />
        )}
        <IconCaption icon="clock-outline" text={describeNextFreeTime(mentor)} />
      </Column>
    </ListRow>
  );
}
