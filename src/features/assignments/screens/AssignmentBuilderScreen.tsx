import { type ReactElement, useState } from 'react';

import { useRouteParams } from '@/hooks/useRouteParams';
import { useServices } from '@/hooks/useRuntime';
import { useInstitution } from '@/hooks/useSession';
import { createIdempotencyKey } from '@/utils/identifiers';

import { createDefaultValues } from '../assignmentForm';
import { AssignmentBuilder } from '../components/builder/AssignmentBuilder';

export function AssignmentBuilderScreen(): ReactElement {
  const params = useRouteParams<'AssignmentBuilder'>();
  const { clock } = useServices();
  const { timeZone } = useInstitution();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const [defaultValues] = useState(() =>
    createDefaultValues(params, clock.getCurrentTime(), timeZone),
  );
  return <AssignmentBuilder idempotencyKey={idempotencyKey} defaultValues={defaultValues} />;
}
