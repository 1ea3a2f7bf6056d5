import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  StaleDataBanner,
  TabHeader,
} from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { useDashboard } from '@/hooks/api/useDashboard';
import { usePendingPayments } from '@/hooks/api/usePayments';
import { useGreeting } from '@/hooks/useGreeting';
import { useIdentity } from '@/hooks/useSession';

import { ActiveAssignments } from '../components/ActiveAssignments';
import { AttentionSection } from '../components/AttentionSection';
import { HomeActions } from '../components/HomeActions';
import { AdminFigures, ManagerFigures } from '../components/HomeFigures';
import { SetupChecklist } from '../components/SetupChecklist';

export function StaffHomeScreen(): ReactElement {
  const { role } = useIdentity();
  const queryClient = useQueryClient();
  const dashboardQuery = useDashboard();
  const pendingOrders = usePendingPayments();
  const greeting = useGreeting();
  const Figures = role === 'admin' ? AdminFigures : ManagerFigures;
  return (
    <Screen
      header={
        <TabHeader title={greeting}>
          <Figures dashboard={dashboardQuery.data} />
        </TabHeader>
      }
    >
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <InstitutionStatusBanner />
        <StaleDataBanner query={dashboardQuery} />
        <HomeActions />
        <QueryView query={dashboardQuery} skeleton={<ListSkeleton rowCount={3} />} isSecondary>
          {dashboard => (
            <>
              <AttentionSection dashboard={dashboard} pendingOrders={pendingOrders} />
              <SetupChecklist steps={dashboard.setupSteps} />
              <ActiveAssignments assignments={dashboard.activeAssignments} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
