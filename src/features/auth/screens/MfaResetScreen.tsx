import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import {
  Banner,
  Button,
  EMAIL_FIELD_PROPS,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useResetMfa } from '@/hooks/api/useMfa';
import { useConfirm } from '@/hooks/useConfirm';
import { emailSchema } from '@/utils/validation';

import { StepIntro } from '../components/StepIntro';

const mfaResetSchema = object({ email: emailSchema });

export function MfaResetScreen(): ReactElement {
  const confirm = useConfirm();
  const resetMfa = useResetMfa();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(mfaResetSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async values => {
    const isConfirmed = await confirm({
      title: 'Reset two-step verification?',
      message: `${values.email} will be signed out everywhere. Their authenticator and recovery codes will stop working.`,
      confirmLabel: 'Reset now',
      isDestructive: true,
    });
    if (isConfirmed) {
      resetMfa.mutate(values, { onSuccess: () => reset() });
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Reset two-step" />}
      footer={
        <Button
          label="Reset two-step verification"
          variant="danger"
          isBusy={resetMfa.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <StepIntro
          icon="lock-reset"
          title="Help someone back in"
          message="For staff who lost their authenticator and their recovery codes. They set it up again at their next sign-in."
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          label="Their email"
          autoComplete="off"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={resetMfa.error} />
        <Banner
          tone="warning"
          message="First make sure who is asking, for example by calling their institution. The person gets a mail, and their administrators see the reset in the audit log."
        />
      </ScrollBody>
    </Screen>
  );
}
