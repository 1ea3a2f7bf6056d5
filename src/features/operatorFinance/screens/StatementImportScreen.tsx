import { type ReactElement, useState } from 'react';

import { Button, EmptyState, QueryBody, Screen, ScreenHeader, SelectField } from '@/components';
import { useCurrencySettings } from '@/hooks/api/useOperatorFinance';
import type { Statement } from '@/hooks/api/useStatements';
import { useServices } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

import { StatementReview } from '../components/StatementReview';

export function StatementImportScreen(): ReactElement {
  const { pickers } = useServices();
  const toast = useToast();
  const currencies = useCurrencySettings();
  const [currency, setCurrency] = useState<string>();
  const [statement, setStatement] = useState<Statement | null>(null);

  async function pickStatement(): Promise<void> {
    const file = await pickers
      .pickDocument('csv')
      .catch(() => toast.showError('This file could not be opened.'));
    if (file && currency) {
      setStatement({ file, currency });
    }
  }

  if (statement) {
    return <StatementReview statement={statement} onChangeFile={() => setStatement(null)} />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Import statement" backKind="close" />}
      footer={
        <Button
          label="Choose a CSV file"
          icon="file-upload-outline"
          isDisabled={!currency}
          onPress={pickStatement}
        />
      }
    >
      <QueryBody query={currencies}>
        {items => (
          <>
            <EmptyState
              icon="file-import-outline"
              title="Confirm many at once"
              message="Export a CSV statement from your bank or mobile money account. You see every match before anything is recorded."
            />
            <SelectField
              label="Currency of the account"
              options={items.map(({ code, name }) => ({
                value: code,
                label: code,
                description: name,
              }))}
              value={currency}
              onChange={setCurrency}
            />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
