import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  ActionSheet,
  AssessmentIcon,
  Badge,
  Banner,
  EmptyState,
  ErrorBanner,
  FilterChips,
  FloatingButton,
  ListRow,
  PagedList,
  Screen,
  type SheetAction,
  TabHeader,
} from '@/components';
import { useImportAssessment, useOperatorAssessments } from '@/hooks/api/useOperatorAssessments';
import { usePickDocument } from '@/hooks/usePickDocument';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { STATUS_BADGES } from '../labels';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'active', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'inactive', label: 'Deactivated' },
] as const;

export function OperatorCatalogScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<Schemas['AssessmentStatus']>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useOperatorAssessments(status);
  const importAssessment = useImportAssessment();
  const pickFile = usePickDocument('json', file =>
    importAssessment.mutate(file, { onSuccess: openAssessment }),
  );

  function openAssessment({ id }: { id: string }): void {
    navigation.navigate('AssessmentOverview', { assessmentId: id });
  }

  const createAction: SheetAction = {
    label: 'Write a new one',
    icon: 'pencil-plus-outline',
    onPress: () => navigation.navigate('AssessmentEditor'),
  };
  const importAction: SheetAction = {
    label: 'Import a JSON file',
    icon: 'file-upload-outline',
    onPress: pickFile,
  };

  return (
    <Screen header={<TabHeader title="Catalog" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={assessment => assessment.id}
        hasFloatingButton
        header={
          <>
            <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            {importAssessment.isPending && <Banner message="Importing your file…" />}
            <ErrorBanner error={importAssessment.error} />
          </>
        }
        renderRow={assessment => (
          <ListRow
            title={assessment.title}
            subtitle={`${formatCount(assessment.itemCount, 'question')} · ${formatMoney(assessment.wholesaleCost, assessment.currency)}`}
            leading={<AssessmentIcon category={assessment.category} />}
            trailing={<Badge {...STATUS_BADGES[assessment.status]} />}
            onPress={() => openAssessment(assessment)}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title="No assessments here"
            message="An assessment starts as a draft. Institutions see it once you publish it."
            action={createAction}
            secondaryAction={importAction}
          />
        }
      />
      <FloatingButton label="Add an assessment" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          title="Add an assessment"
          actions={[createAction, importAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
