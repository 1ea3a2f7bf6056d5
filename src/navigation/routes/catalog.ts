import { AssessmentEditorScreen } from '@/features/authoring/screens/AssessmentEditorScreen';
import { AssessmentOverviewScreen } from '@/features/authoring/screens/AssessmentOverviewScreen';
import { AssessmentPreviewScreen } from '@/features/authoring/screens/AssessmentPreviewScreen';
import { AssessmentPricesScreen } from '@/features/authoring/screens/AssessmentPricesScreen';
import { ItemEditorScreen } from '@/features/authoring/screens/ItemEditorScreen';
import { OperatorCatalogScreen } from '@/features/authoring/screens/OperatorCatalogScreen';
import { ScaleEditorScreen } from '@/features/authoring/screens/ScaleEditorScreen';

import type { FeatureRoutes } from '../routeTypes';

const audiences = ['operator'] as const;

export const catalogRoutes: FeatureRoutes = {
  tabs: [{ name: 'Catalog', component: OperatorCatalogScreen, audiences }],
  screens: [
    { name: 'AssessmentOverview', component: AssessmentOverviewScreen, audiences },
    { name: 'AssessmentEditor', component: AssessmentEditorScreen, audiences, isModal: true },
    { name: 'AssessmentPrices', component: AssessmentPricesScreen, audiences, isModal: true },
    { name: 'AssessmentPreview', component: AssessmentPreviewScreen, audiences, isModal: true },
    { name: 'ScaleEditor', component: ScaleEditorScreen, audiences, isModal: true },
    { name: 'ItemEditor', component: ItemEditorScreen, audiences, isModal: true },
  ],
};
