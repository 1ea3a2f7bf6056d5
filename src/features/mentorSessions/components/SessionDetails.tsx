import type { ReactElement } from 'react';

import {
  Badge,
  Banner,
  Card,
  Column,
  Divider,
  IconCircle,
  layout,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '@/components';
import { PersonHeading } from '@/components/mentoring/PersonHeading';
import { TimeZoneNote } from '@/components/mentoring/TimeZoneNote';
import {
  formatLongDay,
  formatSessionHours,
  getPartner,
  SESSION_BADGES,
} from '@/components/mentoring/sessionText';
import type { MentorSession } from '@/hooks/api/useMentorSessions';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getFirstName } from '@/utils/text';

import { LocationRow } from './LocationRow';

export function SessionDetails({ session }: { session: MentorSession }): ReactElement {
  const { connectionId, isConnected, state, location } = session;
  const navigation = useStackNavigation();
  const { role } = useIdentity();
  const isMentor = role === 'mentor';
  const { fullName } = getPartner(session, role);
  return (
    <>
      <Card>
        <PersonHeading fullName={fullName} caption={isMentor ? 'Candidate' : 'Mentor'} />
        <Divider />
        <Column gap="xs">
          <Row>
            <Text variant="subtitle" style={layout.fill}>
              {formatLongDay(session.startsAt)}
            </Text>
            <Badge {...SESSION_BADGES[state]} />
          </Row>
          <Text variant="heading">{formatSessionHours(session)}</Text>
          <TimeZoneNote />
        </Column>
        {state === 'requested' && !isMentor && <WaitingNotice session={session} />}
      </Card>
      <ListCard>
        {state === 'accepted' && location && <LocationRow location={location} />}
        <ListRow
          title={
            !isConnected && state !== 'requested'
              ? 'Earlier messages'
              : `Message ${getFirstName(fullName)}`
          }
          leading={<IconCircle icon="message-text-outline" />}
          onPress={() => navigation.navigate('Conversation', { connectionId })}
        />
        {isMentor && isConnected && (
          <ListRow
            title="Results and plan"
            leading={<IconCircle icon="chart-box-outline" tone="accent" />}
            onPress={() =>
              navigation.navigate('Mentee', { connectionId, candidateId: session.candidate.id })
            }
          />
        )}
        {!isMentor && (
          <ListRow
            title="Your action plan"
            leading={<IconCircle icon="format-list-checks" tone="accent" />}
            onPress={() => navigation.navigate('ActionPlan')}
          />
        )}
      </ListCard>
      <NoteSection title="To talk about" note={session.note} />
      <NoteSection
        title={isMentor ? 'Your note' : 'Note from your mentor'}
        note={session.mentorNote}
      />
    </>
  );
}

function WaitingNotice({ session }: { session: MentorSession }): ReactElement {
  const firstName = getFirstName(session.mentor.fullName);
  return session.hasConflict ? (
    <Banner tone="warning" message={`${firstName} is no longer free then. Choose another time.`} />
  ) : (
    <Banner
      icon="timer-sand"
      message={`Waiting for ${firstName} to answer. We will let you know.`}
    />
  );
}

function NoteSection({ title, note }: { title: string; note: string }): ReactElement | null {
  return note ? (
    <Section title={title}>
      <Card>
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  ) : null;
}
