import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components';
import { ConversationList } from '@/components/mentoring/ConversationList';

export function MessagesScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Messages" />}>
      <ConversationList />
    </Screen>
  );
}
