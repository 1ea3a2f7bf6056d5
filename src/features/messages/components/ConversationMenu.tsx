import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '@/components';
import type { Conversation } from '@/hooks/api/useConversations';
import { useEndConnection } from '@/hooks/api/useMentorConnections';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { connectionId, partner } = conversation;
  const navigation = useStackNavigation();
  const { role } = useIdentity();
  const endConnection = useEndConnection();
  const [isOpen, setIsOpen] = useState(false);
  const isConnected = conversation.connectionStatus === 'active';

  const actions: (SheetAction | false)[] = [
    conversation.canRequestSession && {
      label: 'Request a session',
      icon: 'calendar-plus',
      onPress: () => navigation.navigate('MentorBooking', { mentorId: partner.id }),
    },
    role === 'mentor' &&
      isConnected && {
        label: 'Results and plan',
        icon: 'chart-box-outline',
        onPress: () => navigation.navigate('Mentee', { connectionId, candidateId: partner.id }),
      },
    {
      label: 'Sessions and notes',
      icon: 'calendar-month-outline',
      onPress: () => navigation.navigate('MentorSessionList', { connectionId }),
    },
    isConnected && {
      label: 'End connection',
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => endConnection(connectionId, partner.fullName),
    },
    {
      label: 'Report conversation',
      description: 'Tell an administrator that something is wrong',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => navigation.navigate('ReportConversation', { connectionId }),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Conversation options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={partner.fullName}
          actions={actions.filter(action => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
