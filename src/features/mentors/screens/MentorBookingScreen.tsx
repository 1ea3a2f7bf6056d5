import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  ErrorBanner,
  IconButton,
  ListSkeleton,
  QueryBody,
  QueryView,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '@/components';
import { describeViewerTimeZone } from '@/components/mentoring/sessionText';
import {
  type MentorSession,
  useMentorSession,
  useRequestSession,
} from '@/hooks/api/useMentorSessions';
import { type MentorListing, useMentor, useMentorSlots } from '@/hooks/api/useMentors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime, getDeviceTimeZone } from '@/utils/dates';
import { getFirstName } from '@/utils/text';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

import { MentorCard } from '../components/MentorCard';
import { SlotPicker } from '../components/SlotPicker';

export function MentorBookingScreen(): ReactElement {
  const { mentorId, rescheduledSessionId } = useRouteParams<'MentorBooking'>();
  const navigation = useStackNavigation();
  const mentorQuery = useMentor(mentorId);
  const slotsQuery = useMentorSlots(mentorId);
  const { data: rescheduledSession } = useMentorSession(rescheduledSessionId);
  const requestSession = useRequestSession(mentorId, rescheduledSessionId);
  const [selectedTime, setSelectedTime] = useState<string>();
  const [editedNote, setEditedNote] = useState<string>();
  const leaveScreen = useDiscardGuard(!!editedNote);

  const note = editedNote ?? rescheduledSession?.note ?? '';
  // A refetch drops a time that was taken in the meantime.
  const startsAt = slotsQuery.data?.find(slot => slot.startsAt === selectedTime)?.startsAt;
  const connectionId = mentorQuery.data?.connectionId;
  const canRequest = !!mentorQuery.data?.acceptsRequests && !!slotsQuery.data?.length;

  function sendRequest(): void {
    if (startsAt) {
      requestSession.mutate(
        { startsAt, note, timeZone: getDeviceTimeZone() },
        {
          onSuccess: ({ id }) =>
            leaveScreen(() => navigation.popTo('MentorSession', { sessionId: id })),
        },
      );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={rescheduledSessionId ? 'Reschedule' : 'Mentor'}
          actions={
            connectionId && (
              <IconButton
                icon="message-text-outline"
                label="Open conversation"
                onPress={() => navigation.navigate('Conversation', { connectionId })}
              />
            )
          }
        />
      }
      footer={
        canRequest && (
          <>
            <ErrorBanner error={requestSession.error} />
            <Button
              label={startsAt ? `Request ${formatDateTime(startsAt)}` : 'Choose a time to request'}
              isDisabled={!startsAt}
              isBusy={requestSession.isPending}
              onPress={sendRequest}
            />
          </>
        )
      }
    >
      <QueryBody query={mentorQuery}>
        {mentor => (
          <>
            <MentorCard mentor={mentor} />
            {mentor.acceptsRequests ? (
              <QueryView query={slotsQuery} isSecondary skeleton={<ListSkeleton rowCount={3} />}>
                {slots => <SlotPicker slots={slots} value={startsAt} onChange={setSelectedTime} />}
              </QueryView>
            ) : (
              <Banner
                tone="warning"
                message="This mentor is not taking new candidates right now."
              />
            )}
            {canRequest && (
              <>
                <Text
                  variant="caption"
                  color="muted"
                >{`${mentor.sessionLengthMin} minutes · ${describeViewerTimeZone()}`}</Text>
                <TextField
                  label="What would you like to talk about?"
                  multiline
                  maxLength={MAX_LONG_TEXT_LENGTH}
                  value={note}
                  onChangeText={setEditedNote}
                />
                <RequestNotice mentor={mentor} rescheduledSession={rescheduledSession} />
              </>
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

interface RequestNoticeProps {
  mentor: MentorListing;
  rescheduledSession: MentorSession | undefined;
}

function RequestNotice({ mentor, rescheduledSession }: RequestNoticeProps): ReactElement {
  const firstName = getFirstName(mentor.fullName);
  return (
    <>
      {rescheduledSession && (
        <Banner
          tone="warning"
          icon="calendar-sync-outline"
          message={`This gives up ${formatDateTime(rescheduledSession.startsAt)}. ${firstName} needs to accept the new time.`}
        />
      )}
      <Banner
        icon="eye-outline"
        message={
          mentor.isConnected
            ? `${firstName} can see your results, saved careers and plan.`
            : `${firstName} will see your results, saved careers and plan after accepting.`
        }
      />
    </>
  );
}
