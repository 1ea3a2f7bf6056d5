import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  EqualRow,
  IconCircle,
  ListCard,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  StatTile,
  TextLink,
} from '@/components';
import { type Statement, useImportStatement, useStatementPreview } from '@/hooks/api/useStatements';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';
import { formatCount, formatNumber } from '@/utils/text';

import { countRows, describeOutcome, getSection, SECTIONS } from '../statementSections';

interface StatementReviewProps {
  statement: Statement;
  onChangeFile(): void;
}

/** Shows what an import will do and, after it, what it did. */
export function StatementReview({ statement, onChangeFile }: StatementReviewProps): ReactElement {
  const navigation = useStackNavigation();
  const preview = useStatementPreview(statement);
  const importStatement = useImportStatement(statement);
  const result = importStatement.data ?? preview.data;
  const rows = [...(result?.rows ?? [])].sort(
    (first, second) =>
      getSection(first).order - getSection(second).order || first.rowNumber - second.rowNumber,
  );
  const matchCount = countRows(rows, SECTIONS.confirmed);
  const returnCount = countRows(rows, SECTIONS.to_return);
  const changeCount = matchCount + returnCount + rows.filter(row => row.matchesManualRecord).length;
  const hasChanges = !importStatement.isSuccess && changeCount > 0;

  return (
    <Screen
      header={<ScreenHeader title="Import statement" backKind="close" />}
      footer={
        result && (
          <Button
            label={hasChanges ? `Record ${formatCount(changeCount, 'transfer')}` : 'Done'}
            isBusy={importStatement.isPending}
            onPress={hasChanges ? importStatement.mutate : navigation.goBack}
          />
        )
      }
    >
      <PagedList
        query={preview}
        items={result && rows}
        getKey={row => String(row.rowNumber)}
        getSectionTitle={row => getSection(row).title}
        renderRow={row => <StatementRow row={row} />}
        header={
          <>
            <ListCard>
              <ListRow
                title={statement.file.name}
                subtitle={`${statement.currency} account`}
                leading={<IconCircle icon="file-delimited-outline" tone="success" />}
                trailing={<TextLink label="Change" onPress={onChangeFile} />}
              />
            </ListCard>
            {importStatement.isSuccess && (
              <Banner
                tone="success"
                message={`Imported. ${formatCount(matchCount, 'payment')} confirmed.`}
              />
            )}
            {rows.length > 0 && (
              <EqualRow>
                <StatTile
                  value={formatNumber(matchCount)}
                  label="Matched"
                  icon="check"
                  tone="success"
                />
                <StatTile
                  value={formatNumber(returnCount)}
                  label="To return"
                  icon="arrow-u-left-top"
                  tone="warning"
                />
              </EqualRow>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="file-search-outline"
            title="No incoming money"
            message="This statement holds only debits or unfinished transactions."
          />
        }
      />
    </Screen>
  );
}

function StatementRow({ row }: { row: Schemas['StatementRowResult'] }): ReactElement {
  return (
    <ListRow
      title={row.amount === null ? 'Unknown amount' : formatMoney(row.amount, row.currency)}
      subtitle={[row.references.join(', '), describeOutcome(row)].filter(Boolean).join('\n')}
      leading={<Badge label={`Row ${row.rowNumber}`} tone={getSection(row).tone} />}
    />
  );
}
