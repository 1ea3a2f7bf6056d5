import type { ReactElement } from 'react';

import type { Branding, Role } from '@/api/types';
import { IconCircle, ListCard, ListRow, ROLE_LABELS } from '@/components';
import { ResultsVisibilityNotice } from '@/components/joining/ResultsVisibilityNotice';

/** What to know before accepting an invitation to `role`. */
export function RoleNotice({
  role,
  institution,
}: {
  role: Role;
  institution: Branding;
}): ReactElement {
  if (role === 'candidate') {
    return <ResultsVisibilityNotice institutionName={institution.name} />;
  }
  return (
    <ListCard>
      <ListRow
        title={`Your role: ${ROLE_LABELS[role]}`}
        subtitle="You will see candidates’ results, so you sign in with two-step verification."
        leading={<IconCircle icon="shield-account-outline" />}
      />
    </ListCard>
  );
}
