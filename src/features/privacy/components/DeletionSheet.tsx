import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { hasErrorCode } from '@/api/errors';
import { Button, ErrorBanner, Sheet, Text } from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useRequestDeletion } from '@/hooks/api/usePrivacy';
import { currentPasswordSchema } from '@/utils/passwords';

const deletionSchema = object({ password: currentPasswordSchema });

interface DeletionSheetProps {
  gracePeriodDays: number;
  onClose(): void;
}

export function DeletionSheet({ gracePeriodDays, onClose }: DeletionSheetProps): ReactElement {
  const requestDeletion = useRequestDeletion();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(deletionSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(values => requestDeletion.mutate(values, { onSuccess: onClose }));
  const isPasswordWrong = hasErrorCode(requestDeletion.error, 'invalid_credentials');

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="muted">
        You can change your mind for {gracePeriodDays} days. After that, nothing can be brought
        back.
      </Text>
      <PasswordField
        control={control}
        name="password"
        error={isPasswordWrong ? 'This is not your password' : undefined}
        onSubmitEditing={submitForm}
      />
      {!isPasswordWrong && <ErrorBanner error={requestDeletion.error} />}
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={requestDeletion.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
