import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, type BadgeProps, IconCircle, ListCard, ListRow, Section } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { formatDateTime } from '@/utils/dates';

type Mail = Schemas['CandidateDetailMail'];

const KIND_LABELS: Partial<Record<Mail['kind'], string>> = {
  invite: 'Invitation',
  reminder: 'Reminder',
  result: 'Result notice',
};

const STATUS_BADGES: Record<Mail['status'], BadgeProps> = {
  pending: { label: 'Waiting', tone: 'muted' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Undelivered', tone: 'danger' },
  dropped: { label: 'Not sent', tone: 'muted' },
};

export function CandidateMails({ mails }: { mails: Mail[] }): ReactElement {
  const { timeZone } = useInstitution();
  return (
    <Section title="Latest emails">
      <ListCard>
        {mails.map(mail => (
          <ListRow
            key={mail.id}
            title={KIND_LABELS[mail.kind] ?? 'Email'}
            subtitle={formatDateTime(mail.sentAt ?? mail.createdAt, timeZone)}
            leading={<IconCircle icon="email-outline" tone="muted" size={36} />}
            trailing={<Badge {...getStatusBadge(mail)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function getStatusBadge({ status, failureCount }: Mail): BadgeProps {
  return status === 'pending' && failureCount > 0
    ? { label: 'Retrying', tone: 'warning' }
    : STATUS_BADGES[status];
}
