import type { ReactElement } from 'react';

import {
  HeroStats,
  ListSkeleton,
  QueryFallback,
  QueryView,
  QuickActions,
  Screen,
  ScrollBody,
  Section,
  TabHeader,
} from '@/components';
import { useOperatorQueues } from '@/hooks/api/useOperatorFinance';
import { useJobStatuses, usePlatformOverview } from '@/hooks/api/usePlatformHealth';
import { useGreeting } from '@/hooks/useGreeting';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatOptionalNumber } from '@/utils/text';

import { AttentionList } from '../components/AttentionList';
import { HealthList } from '../components/HealthList';
import { useAttentionItems } from '../useAttentionItems';

export function OperatorHomeScreen(): ReactElement {
  const { navigate } = useStackNavigation();
  const openTab = useOpenTab();
  const greeting = useGreeting();
  const overview = usePlatformOverview();
  const queues = useOperatorQueues();
  const jobs = useJobStatuses();
  const items = useAttentionItems(overview.data, queues.data);

  const stats = [
    {
      label: 'To do',
      value: formatOptionalNumber(items?.reduce((sum, item) => sum + item.count, 0)),
    },
    {
      label: 'Institutions',
      value: formatOptionalNumber(overview.data?.activeInstitutionCount),
      onPress: () => openTab('Institutions'),
    },
    {
      label: 'Candidates',
      value: formatOptionalNumber(overview.data?.candidateCount),
      onPress: () => openTab('Institutions'),
    },
  ];

  return (
    <Screen
      header={
        <TabHeader title={greeting}>
          <HeroStats stats={stats} />
        </TabHeader>
      }
    >
      <ScrollBody
        onRefresh={() => Promise.all([overview.refetch(), queues.refetch(), jobs.refetch()])}
      >
        <QueryView query={overview}>
          {({ failedDeliveryCount }) => (
            <>
              <QuickActions
                actions={[
                  {
                    label: 'New test',
                    icon: 'clipboard-plus-outline',
                    tone: 'brand',
                    onPress: () => navigate('AssessmentEditor'),
                  },
                  {
                    label: 'Payouts',
                    icon: 'bank-transfer-out',
                    tone: 'accent',
                    onPress: () => navigate('PayoutQueue'),
                  },
                  {
                    label: 'Currencies',
                    icon: 'swap-horizontal',
                    tone: 'warning',
                    onPress: () => navigate('Currencies'),
                  },
                ]}
              />
              <Section title="Needs attention">
                {items ? (
                  <AttentionList items={items} />
                ) : (
                  <QueryFallback query={queues} isInline />
                )}
              </Section>
              <Section title="Platform health">
                <QueryView query={jobs} skeleton={<ListSkeleton rowCount={2} />} isSecondary>
                  {jobStatuses => (
                    <HealthList failedDeliveryCount={failedDeliveryCount} jobs={jobStatuses} />
                  )}
                </QueryView>
              </Section>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
