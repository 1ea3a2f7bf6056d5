import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { lazy, object, string } from 'yup';

import { Banner, FormAmountField } from '@/components';
import {
  type OperatorAssessment,
  useSaveAssessmentPrices,
} from '@/hooks/api/useOperatorAssessments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatAmountInput, parseAmount } from '@/utils/money';
import { createAmountSchema } from '@/utils/validation';

import { AssessmentLoader } from '../components/AssessmentLoader';
import { EditorScreen } from '../components/EditorScreen';

const TITLE = 'Edit prices';

export function AssessmentPricesScreen(): ReactElement {
  const { assessmentId } = useRouteParams<'AssessmentPrices'>();
  return (
    <AssessmentLoader title={TITLE} assessmentId={assessmentId}>
      {assessment => <PricesForm assessment={assessment} />}
    </AssessmentLoader>
  );
}

function PricesForm({ assessment }: { assessment: OperatorAssessment }): ReactElement {
  const { currency } = assessment;
  const { wholesaleCost, yearlyPrice } = assessment.definition;
  const savePrices = useSaveAssessmentPrices(assessment.id);
  const amountSchema = createAmountSchema(currency);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(
      object({
        wholesaleCost: amountSchema,
        yearlyPrice: lazy(text => (text ? amountSchema : string().defined())),
      }),
    ),
    defaultValues: {
      wholesaleCost: formatAmountInput(wholesaleCost, currency),
      yearlyPrice: yearlyPrice === null ? '' : formatAmountInput(yearlyPrice, currency),
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values =>
    savePrices.mutate(
      {
        wholesaleCost: parseAmount(values.wholesaleCost, currency) ?? wholesaleCost,
        yearlyPrice: parseAmount(values.yearlyPrice, currency),
      },
      { onSuccess: () => leaveScreen() },
    ),
  );

  return (
    <EditorScreen title={TITLE} isSaving={savePrices.isPending} onSave={submitForm}>
      <FormAmountField
        control={control}
        name="wholesaleCost"
        label="Wholesale cost"
        hint="What an institution pays for each candidate"
        currency={currency}
      />
      <FormAmountField
        control={control}
        name="yearlyPrice"
        label="Yearly price"
        placeholder="Not offered"
        hint="Unlimited candidates for a year. Leave it empty to offer no subscription."
        currency={currency}
      />
      <Banner message="New prices apply to new purchases and assignments. Seats and subscriptions that are already paid for do not change." />
    </EditorScreen>
  );
}
