import { AddCandidateScreen } from '@/features/groups/screens/AddCandidateScreen';
import { CandidateDetailScreen } from '@/features/groups/screens/CandidateDetailScreen';
import { CandidateListScreen } from '@/features/groups/screens/CandidateListScreen';
import { EditCandidateScreen } from '@/features/groups/screens/EditCandidateScreen';
import { GroupDetailScreen } from '@/features/groups/screens/GroupDetailScreen';
import { GroupFormScreen } from '@/features/groups/screens/GroupFormScreen';
import { GroupsScreen } from '@/features/groups/screens/GroupsScreen';
import { RosterImportScreen } from '@/features/rosters/screens/RosterImportScreen';

import { type FeatureRoutes, MANAGERS } from '../routeTypes';

export const groupsRoutes: FeatureRoutes = {
  tabs: [{ name: 'Groups', component: GroupsScreen, audiences: MANAGERS }],
  screens: [
    {
      name: 'GroupDetail',
      component: GroupDetailScreen,
      audiences: MANAGERS,
      linkPath: 'groups/:groupId',
    },
    { name: 'GroupForm', component: GroupFormScreen, audiences: ['admin'], isModal: true },
    { name: 'CandidateList', component: CandidateListScreen, audiences: MANAGERS },
    {
      name: 'CandidateDetail',
      component: CandidateDetailScreen,
      audiences: MANAGERS,
      linkPath: 'candidates/:candidateId',
    },
    { name: 'AddCandidate', component: AddCandidateScreen, audiences: MANAGERS, isModal: true },
    { name: 'EditCandidate', component: EditCandidateScreen, audiences: MANAGERS, isModal: true },
    { name: 'RosterImport', component: RosterImportScreen, audiences: MANAGERS, isModal: true },
  ],
};
