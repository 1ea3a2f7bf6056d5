import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Column, type HeroStat, HeroStats, ProgressBar, Row, Text, Touchable } from '@/components';
import { calculateCompletion } from '@/components/assignments/assignmentText';
import { useFinanceSummary } from '@/hooks/api/useFinance';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';
import { formatOptionalNumber, formatPercent, UNKNOWN_VALUE } from '@/utils/text';

interface FiguresProps {
  dashboard: Schemas['Dashboard'] | undefined;
}

export function AdminFigures({ dashboard }: FiguresProps): ReactElement {
  const openTab = useOpenTab();
  const finance = useFinanceSummary().data;
  const revenue = {
    label: 'Revenue this month',
    value: finance ? formatMoney(finance.earnedThisMonth, finance.currency) : UNKNOWN_VALUE,
    onPress: () => openTab('Finance'),
  };
  return <Figures dashboard={dashboard} roleStat={revenue} />;
}

export function ManagerFigures({ dashboard }: FiguresProps): ReactElement {
  const navigation = useStackNavigation();
  const unfinished = {
    label: 'Still to finish',
    value: formatOptionalNumber(dashboard?.unfinishedCount),
    onPress: () => navigation.navigate('LiveProgress'),
  };
  return <Figures dashboard={dashboard} roleStat={unfinished} />;
}

function Figures({ dashboard, roleStat }: FiguresProps & { roleStat: HeroStat }): ReactElement {
  const navigation = useStackNavigation();
  const completion = dashboard ? calculateCompletion(dashboard.counts) : 0;
  const completionText = dashboard ? formatPercent(completion) : UNKNOWN_VALUE;
  const activeAssignments = {
    label: 'Active assignments',
    value: formatOptionalNumber(dashboard?.activeAssignmentCount),
    onPress: () => navigation.navigate('Assignments'),
  };
  return (
    <>
      <Touchable
        aria-label={`Completion: ${completionText}`}
        onPress={() => navigation.navigate('LiveProgress')}
      >
        <Text variant="caption" color="onPrimary">
          Completion
        </Text>
        <Row>
          <Text variant="figure" color="onPrimary" isTabular>
            {completionText}
          </Text>
          <Column isFilling>
            <ProgressBar ratio={completion} label="Completed" color="onPrimary" />
          </Column>
        </Row>
      </Touchable>
      <HeroStats stats={[activeAssignments, roleStat]} />
    </>
  );
}
