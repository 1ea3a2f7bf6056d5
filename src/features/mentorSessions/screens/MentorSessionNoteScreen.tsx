import type { ReactElement } from 'react';

import { Card } from '@/components';
import { NoteForm } from '@/components/mentoring/NoteForm';
import { PersonHeading } from '@/components/mentoring/PersonHeading';
import { useCloseSession, useMentorSession } from '@/hooks/api/useMentorSessions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatDateTime } from '@/utils/dates';

const FORM_TEXTS = {
  decline: {
    title: 'Decline',
    placeholder: 'Suggest a better time, or another mentor.',
    submitLabel: 'Decline request',
  },
  complete: {
    title: 'Mark done',
    placeholder: 'What did you cover, and what did you agree on?',
    submitLabel: 'Mark session done',
  },
};

export function MentorSessionNoteScreen(): ReactElement {
  const { sessionId, action } = useRouteParams<'MentorSessionNote'>();
  const { data: session } = useMentorSession(sessionId);
  const closeSession = useCloseSession(sessionId, action);
  return (
    <NoteForm
      {...FORM_TEXTS[action]}
      label="Note"
      hint="Optional. The candidate can read it."
      isDestructive={action === 'decline'}
      mutation={closeSession}
    >
      {session && (
        <Card>
          <PersonHeading
            fullName={session.candidate.fullName}
            caption={formatDateTime(session.startsAt)}
          />
        </Card>
      )}
    </NoteForm>
  );
}
