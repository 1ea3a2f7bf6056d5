import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow } from '@/components';
import { NoteForm } from '@/components/mentoring/NoteForm';
import { useReportConversation } from '@/hooks/api/useConversations';
import { useRouteParams } from '@/hooks/useRouteParams';

export function ReportConversationScreen(): ReactElement {
  const { connectionId } = useRouteParams<'ReportConversation'>();
  const reportConversation = useReportConversation(connectionId);
  return (
    <NoteForm
      title="Report conversation"
      label="What happened?"
      placeholder="Say as much or as little as you like."
      hint="Optional. Only administrators can read this."
      submitLabel="Send report"
      isDestructive
      mutation={reportConversation}
    >
      <ListCard>
        <ListRow
          title="Contact stops at once"
          subtitle="Messages close, sessions are cancelled and results are no longer shared."
          leading={<IconCircle icon="hand-back-left-outline" tone="danger" />}
        />
        <ListRow
          title="An administrator reads it"
          subtitle="They see the whole conversation, and only they can restore contact."
          leading={<IconCircle icon="shield-account-outline" />}
        />
      </ListCard>
    </NoteForm>
  );
}
