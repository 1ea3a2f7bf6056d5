import type { ReactElement } from 'react';

import { Banner, Card, Text } from '@/components';
import { PersonHeading } from '@/components/mentoring/PersonHeading';
import type { MentorListing } from '@/hooks/api/useMentors';
import { formatList } from '@/utils/text';

import { describeMatch, describeMentor } from '../mentorText';

export function MentorCard({ mentor }: { mentor: MentorListing }): ReactElement {
  return (
    <Card>
      <PersonHeading fullName={mentor.fullName} caption={describeMentor(mentor)} />
      {mentor.about ? <Text variant="caption">{mentor.about}</Text> : null}
      {mentor.sharedInterests.length > 0 ? (
        <Banner tone="success" icon="star-four-points-outline" message={describeMatch(mentor)} />
      ) : (
        <Banner
          tone="muted"
          icon="compass-outline"
          message={`Knows ${formatList(mentor.interestAreas)} careers`}
        />
      )}
    </Card>
  );
}
