import { type ReactElement, useState } from 'react';

import { Button, EmptyState, QueryBody, Screen, ScreenHeader, SelectField } from '@/components';
import { useCurrencySettings } from '@/hooks/api/useOperatorFinance';
import { usePickDocument } from '@/hooks/usePickDocument';
import type { UploadFile } from '@/types/files';

import { StatementReview } from '../components/StatementReview';

export function StatementImportScreen(): ReactElement {
  const currencies = useCurrencySettings();
  const [currency, setCurrency] = useState<string>();
  const [file, setFile] = useState<UploadFile | null>(null);
  const pickFile = usePickDocument('csv', setFile);

  if (file && currency) {
    return <StatementReview statement={{ file, currency }} onChangeFile={() => setFile(null)} />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Import statement" backKind="close" />}
      footer={
        <Button
          label="Choose a CSV file"
          icon="file-upload-outline"
          isDisabled={!currency}
          onPress={pickFile}
        />
      }
    >
      <QueryBody query={currencies}>
        {items => (
          <>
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
            <EmptyState
              icon="file-import-outline"
              title="Confirm many at once"
              message="Export a CSV statement from your bank or mobile money account. You see every match before anything is recorded."
            />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
