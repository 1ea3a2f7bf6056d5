import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  AssessmentIcon,
  Button,
  ErrorBanner,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollBody,
  DetailSkeleton,
} from '@/components';
import { useAssignmentPreview, useCreateAssignment } from '@/hooks/api/useAssignments';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { ReviewSummary } from './ReviewSummary';
import { ShortageBanner } from './ShortageBanner';
import { describeAssessment } from '../../labels';
import { isShortageError, type PurchaseParams, usePurchasePrompt } from '../../usePurchasePrompt';
import { AssessmentHeading } from '../AssessmentHeading';

interface ReviewStepProps {
  creation: Schemas['AssignmentCreation'];
  assessment: Schemas['AssignedAssessment'];
  onBack(): void;
  onPurchase(params: PurchaseParams): void;
  onCreated(assignment: Schemas['AssignmentDetail']): void;
}

export function ReviewStep({
  creation,
  assessment,
  onBack,
  onPurchase,
  onCreated,
}: ReviewStepProps): ReactElement {
  const previewQuery = useAssignmentPreview(creation);
  const createAssignment = useCreateAssignment();
  const promptPurchase = usePurchasePrompt(onPurchase);
  useHardwareBack(useIsFocused() ? onBack : undefined);

  return (
    <Screen
      header={<ScreenHeader title="Review" onBack={onBack} />}
      footer={
        <>
          {!isShortageError(createAssignment.error) && (
            <ErrorBanner error={createAssignment.error} />
          )}
          <Button
            label={creation.mode === 'manual' ? 'Send invitations' : 'Open registration'}
            isBusy={createAssignment.isPending}
            isDisabled={!previewQuery.data}
            onPress={() =>
              createAssignment.mutate(creation, { onSuccess: onCreated, onError: promptPurchase })
            }
          />
        </>
      }
    >
      <ScrollBody onRefresh={previewQuery.refetch}>
        <AssessmentHeading
          title={assessment.title}
          subtitle={describeAssessment(assessment)}
          leading={<AssessmentIcon category={assessment.category} size={52} />}
        />
        <QueryView query={previewQuery} skeleton={<DetailSkeleton />}>
          {preview => (
            <>
              <ShortageBanner
                subscriptionId={creation.subscriptionId}
                preview={preview}
                onPurchase={onPurchase}
              />
              <ReviewSummary creation={creation} preview={preview} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
