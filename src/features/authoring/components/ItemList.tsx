import type { ReactElement, ReactNode } from 'react';

import {
  Button,
  EmptyState,
  ErrorBanner,
  FloatingButton,
  HelpButton,
  ListRow,
  PagedList,
  Row,
  Text,
  TintedCircle,
} from '@/components';
import type { Query } from '@/hooks/api/useApiQuery';
import { type OperatorAssessment, useImportItems } from '@/hooks/api/useOperatorAssessments';
import { usePickDocument } from '@/hooks/usePickDocument';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { NoScalesState } from './NoScalesState';
import { MAX_ITEM_COUNT } from '../formSchemas';
import { describeItem } from '../labels';

const HELP_STEPS = [
  'Make a sheet with the columns “text” and “scale”, and one row for each question. The scale is the name or key of one of your scales.',
  'A row with no answers is a rating. Write yes in a “reversed” column to turn its scores around.',
  'For answers of your own, add “option 1”, “score 1”, “option 2”, “score 2” and so on. Write multi in a “type” column to allow several.',
  'Save it as CSV. Its questions are added after the ones you have.',
];

interface ItemListProps {
  query: Query<unknown>;
  assessment: OperatorAssessment;
  header: ReactNode;
}

export function ItemList({ query, assessment, header }: ItemListProps): ReactElement {
  const { id: assessmentId, definition } = assessment;
  const navigation = useStackNavigation();
  const importItems = useImportItems(assessmentId);
  const pickFile = usePickDocument('csv', importItems.mutate);
  const isDraft = assessment.status === 'draft';
  const hasScales = definition.scales.length > 0;
  const canAddItems = isDraft && hasScales && definition.items.length < MAX_ITEM_COUNT;

  function openItem(itemIndex: number): void {
    navigation.navigate(isDraft ? 'ItemEditor' : 'AssessmentPreview', { assessmentId, itemIndex });
  }

  return (
    <>
      <PagedList
        query={query}
        items={definition.items.map((item, index) => ({ item, index }))}
        getKey={({ index }) => String(index)}
        hasFloatingButton={canAddItems}
        header={
          <>
            {header}
            {canAddItems && (
              <Row gap="xs">
                <Button
                  label="Import from CSV"
                  icon="file-upload-outline"
                  variant="secondary"
                  isCompact
                  isBusy={importItems.isPending}
                  onPress={pickFile}
                />
                <HelpButton title="Importing questions" steps={HELP_STEPS} />
              </Row>
            )}
            <ErrorBanner error={importItems.error} />
          </>
        }
        renderRow={({ item, index }) => (
          <ListRow
            title={item.text}
            subtitle={describeItem(definition, item)}
            leading={
              <TintedCircle size={32}>
                <Text variant="label" color="brand" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </TintedCircle>
            }
            onPress={() => openItem(index)}
          />
        )}
        empty={
          hasScales ? (
            <EmptyState
              icon="comment-question-outline"
              title="No questions yet"
              message="Write them one at a time with the + button, or import them from a spreadsheet."
            />
          ) : (
            <NoScalesState assessmentId={assessmentId} />
          )
        }
      />
      {canAddItems && (
        <FloatingButton label="Add a question" onPress={() => openItem(definition.items.length)} />
      )}
    </>
  );
}
