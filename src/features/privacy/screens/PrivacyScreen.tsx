import type { ReactElement } from 'react';

import {
  Button,
  Card,
  IconCircle,
  layout,
  QueryBody,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { useDeletionStatus, useDownloadPersonalData } from '@/hooks/api/usePrivacy';

import { DeletionCard } from '../components/DeletionCard';

export function PrivacyScreen(): ReactElement {
  const deletionStatus = useDeletionStatus();
  const downloadData = useDownloadPersonalData();
  return (
    <Screen header={<ScreenHeader title="Privacy and your data" />}>
      <QueryBody query={deletionStatus}>
        {status => (
          <>
            <Card>
              <Row>
                <IconCircle icon="tray-arrow-down" />
                <Text role="heading" variant="title" style={layout.fill}>
                  Keep a copy
                </Text>
              </Row>
              <Text color="muted">
                Get one file with your details, answers, scores, payments and messages. On a shared
                phone, send it to yourself instead of saving it here.
              </Text>
              <Button
                label="Download my data"
                variant="secondary"
                isBusy={downloadData.isPending}
                onPress={downloadData.mutate}
              />
            </Card>
            <DeletionCard status={status} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
