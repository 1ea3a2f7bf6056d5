import { NewTicketScreen } from '@/features/support/screens/NewTicketScreen';
import { SupportScreen } from '@/features/support/screens/SupportScreen';
import { TicketQueueScreen } from '@/features/support/screens/TicketQueueScreen';
import { TicketScreen } from '@/features/support/screens/TicketScreen';

import { type FeatureRoutes, MEMBERS, SIGNED_IN } from '../routeTypes';

const AUTHORS = [...MEMBERS, 'unaffiliated'] as const;

export const supportRoutes: FeatureRoutes = {
  tabs: [{ name: 'Tickets', component: TicketQueueScreen, audiences: ['operator'] }],
  screens: [
    {
      name: 'Support',
      component: SupportScreen,
      audiences: AUTHORS,
      drawerItem: { label: 'Support', icon: 'lifebuoy', order: 90 },
    },
    { name: 'NewTicket', component: NewTicketScreen, audiences: AUTHORS, isModal: true },
    {
      name: 'Ticket',
      component: TicketScreen,
      audiences: SIGNED_IN,
      linkPath: 'support/:ticketId',
    },
  ],
};
