import { GroupReportScreen } from '@/features/reports/screens/GroupReportScreen';
import { GroupResultsScreen } from '@/features/reports/screens/GroupResultsScreen';
import { IndividualReportScreen } from '@/features/reports/screens/IndividualReportScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { ResultsScreen } from '@/features/reports/screens/ResultsScreen';
import { TemplateEditorScreen } from '@/features/reports/screens/TemplateEditorScreen';

import { type FeatureRoutes, MANAGERS, MEMBERS } from '../routeTypes';

export const reportsRoutes: FeatureRoutes = {
  tabs: [
    { name: 'Results', component: ResultsScreen, audiences: ['candidate'] },
    { name: 'Reports', component: ReportsScreen, audiences: MANAGERS },
  ],
  screens: [
    {
      name: 'IndividualReport',
      component: IndividualReportScreen,
      audiences: MEMBERS,
      linkPath: 'results/:attemptId',
    },
    { name: 'GroupReport', component: GroupReportScreen, audiences: MANAGERS },
    { name: 'GroupResults', component: GroupResultsScreen, audiences: MANAGERS },
    {
      name: 'TemplateEditor',
      component: TemplateEditorScreen,
      audiences: ['admin'],
      isModal: true,
    },
  ],
};
