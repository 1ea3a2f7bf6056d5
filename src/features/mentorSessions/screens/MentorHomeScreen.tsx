import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { HeroStats, QuickActions, Screen, ScrollBody, TabHeader } from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { useUnreadMessageCount } from '@/hooks/api/useConversations';
import { useMentorDashboard } from '@/hooks/api/useMentors';
import { useGreeting } from '@/hooks/useGreeting';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatOptionalNumber } from '@/utils/text';

import { MentorAgenda } from '../components/MentorAgenda';
import { MentorSetupCard } from '../components/MentorSetupCard';

const SHORTCUTS = [
  {
    screen: 'MentorAvailability',
    label: 'My hours',
    icon: 'calendar-clock-outline',
    tone: 'brand',
  },
  {
    screen: 'MentorProfile',
    label: 'My profile',
    icon: 'card-account-details-outline',
    tone: 'accent',
  },
  { screen: 'Support', label: 'Support', icon: 'lifebuoy', tone: 'muted' },
] as const;

export function MentorHomeScreen(): ReactElement {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const queryClient = useQueryClient();
  const greeting = useGreeting();
  const { data: dashboard } = useMentorDashboard();
  const unreadCount = useUnreadMessageCount();
  return (
    <Screen
      header={
        <TabHeader title={greeting}>
          <HeroStats
            stats={[
              {
                label: 'Candidates',
                value: formatOptionalNumber(dashboard?.menteeCount),
                onPress: () => openTab('Candidates'),
              },
              {
                label: 'Requests',
                value: formatOptionalNumber(dashboard?.requestCount),
                onPress: () => navigation.navigate('MentorSessionList', { view: 'requested' }),
              },
              {
                label: 'Unread',
                value: formatOptionalNumber(unreadCount),
                onPress: () => openTab('Messages'),
              },
            ]}
          />
        </TabHeader>
      }
    >
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <InstitutionStatusBanner />
        <MentorSetupCard />
        <QuickActions
          actions={SHORTCUTS.map(({ screen, ...action }) => ({
            ...action,
            onPress: () => navigation.navigate(screen),
          }))}
        />
        <MentorAgenda />
      </ScrollBody>
    </Screen>
  );
}
