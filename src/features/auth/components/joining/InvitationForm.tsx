import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { Button, Column, FormTextField, TextLink } from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useRedeemInvitation } from '@/hooks/api/useAuth';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/passwords';
import { createTextSchema } from '@/utils/validation';

import { AuthErrorBanner } from '../AuthErrorBanner';
import { JoinLayout } from './JoinLayout';
import { RoleNotice } from './RoleNotice';

interface InvitationFormProps {
  code: string;
  invitation: Schemas['InvitationCodeMatch'];
}

/** Accepts an invitation while signed out, with a new account or the password of an existing one. */
export function InvitationForm({ code, invitation }: InvitationFormProps): ReactElement {
  const { email, fullName, hasAccount, institution, role } = invitation;
  const navigation = useStackNavigation();
  const redeemInvitation = useRedeemInvitation();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: yupResolver(
      object({
        fullName: createTextSchema('Enter your name'),
        password: hasAccount ? currentPasswordSchema : newPasswordSchema,
      }),
    ),
    defaultValues: { fullName, password: '' },
  });
  const submitForm = handleSubmit(values =>
    redeemInvitation.mutate({ ...values, code }, { onSuccess: () => resetField('password') }),
  );

  return (
    <JoinLayout
      institution={institution}
      title="You are invited"
      message={
        hasAccount
          ? `Enter the password of ${email} to join.`
          : `Choose a password. You will sign in as ${email}.`
      }
      footer={<Button label="Join" isBusy={redeemInvitation.isPending} onPress={submitForm} />}
    >
      <RoleNotice role={role} institution={institution} />
      {!hasAccount && (
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          icon="account-outline"
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        isNew={!hasAccount}
        onSubmitEditing={submitForm}
      />
      {hasAccount && (
        <Column align="flex-end">
          <TextLink
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email,
                nextLinkPath: `invite/${encodeURIComponent(code)}`,
              })
            }
          />
        </Column>
      )}
      <AuthErrorBanner error={redeemInvitation.error} onRetry={submitForm} />
    </JoinLayout>
  );
}
