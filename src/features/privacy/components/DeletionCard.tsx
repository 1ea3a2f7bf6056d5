import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, Button, Card, IconCircle, layout, Row, Text } from '@/components';
import { useCancelDeletion } from '@/hooks/api/usePrivacy';
import { formatDate } from '@/utils/dates';

import { DeletionSheet } from './DeletionSheet';

export function DeletionCard({ status }: { status: Schemas['DeletionStatus'] }): ReactElement {
  const cancelDeletion = useCancelDeletion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row>
        <IconCircle icon="delete-outline" tone="danger" />
        <Text role="heading" variant="title" style={layout.fill}>
          Delete your account
        </Text>
      </Row>
      <Text color="muted">
        This erases your name, contact details, answers, results, messages and plans in every
        institution you belong to. Scores stay in the overall statistics and payments stay in the
        books, with no link to you.
      </Text>
      {status.deletesAt ? (
        <>
          <Banner
            tone="warning"
            message={`Your account will be deleted on ${formatDate(status.deletesAt)}.`}
          />
          <Button
            label="Keep my account"
            isBusy={cancelDeletion.isPending}
            onPress={cancelDeletion.mutate}
          />
        </>
      ) : (
        <Button
          label="Request deletion"
          variant="dangerOutline"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <DeletionSheet
          gracePeriodDays={status.gracePeriodDays}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
