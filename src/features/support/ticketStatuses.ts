import type { IconName } from '@/components';
import type { TicketStatus } from '@/hooks/api/useTickets';
import type { Tone } from '@/theme/createTheme';

export const TICKET_STATUSES: Record<
  TicketStatus,
  { value: TicketStatus; label: string; tone: Tone; icon: IconName }
> = {
  open: { value: 'open', label: 'Open', tone: 'warning', icon: 'clock-outline' },
  answered: {
    value: 'answered',
    label: 'Answered',
    tone: 'success',
    icon: 'message-reply-text-outline',
  },
  closed: { value: 'closed', label: 'Closed', tone: 'muted', icon: 'check' },
};
