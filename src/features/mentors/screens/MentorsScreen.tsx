import { type ReactElement, useState } from 'react';

import { FilterChips, Screen, TabHeader } from '@/components';
import { ConversationList } from '@/components/mentoring/ConversationList';
import { useUnreadMessageCount } from '@/hooks/api/useConversations';

import { CandidateSessions } from '../components/CandidateSessions';
import { MentorDirectory } from '../components/MentorDirectory';

type MentorsView = 'directory' | 'sessions' | 'messages';

export function MentorsScreen(): ReactElement {
  const [view, setView] = useState<MentorsView>('directory');
  const unreadCount = useUnreadMessageCount();
  const viewChips = (
    <FilterChips<MentorsView>
      value={view}
      onChange={setView}
      options={[
        { value: 'directory', label: 'Browse' },
        { value: 'sessions', label: 'Sessions' },
        { value: 'messages', label: unreadCount ? `Messages · ${unreadCount} new` : 'Messages' },
      ]}
    />
  );
  return (
    <Screen header={<TabHeader title="Mentors" />}>
      {view === 'directory' && <MentorDirectory header={viewChips} />}
      {view === 'sessions' && (
        <CandidateSessions header={viewChips} onFindMentor={() => setView('directory')} />
      )}
      {view === 'messages' && <ConversationList header={viewChips} />}
    </Screen>
  );
}
