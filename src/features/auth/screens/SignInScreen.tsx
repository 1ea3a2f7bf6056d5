import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import {
  BrandHeader,
  Button,
  Column,
  EMAIL_FIELD_PROPS,
  ErrorBanner,
  FormTextField,
  Logo,
  Screen,
  ScrollBody,
  Text,
} from '@/components';
import { useLogIn } from '@/hooks/api/useAuth';
import { useBranding } from '@/hooks/useBranding';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';
import { emailSchema } from '@/utils/validation';

const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password'),
});

export function SignInScreen(): ReactElement {
  const branding = useBranding();
  const navigation = useStackNavigation();
  const { sessionManager } = useRuntime();
  const logIn = useLogIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(values =>
    logIn.mutate(
      { ...values, institutionCode: branding.code },
      {
        onSuccess: result =>
          result.status === 'authenticated'
            ? sessionManager.startSession(result)
            : navigation.navigate('MfaVerify', { mfaToken: result.mfaToken }),
      },
    ),
  );

  return (
    <Screen
      header={
        <BrandHeader>
          <Column gap="md" align="center" style={{ paddingVertical: spacing.xl }}>
            <Logo size={72} />
            <Column>
              <Text variant="heading" color="onPrimary" align="center">
                {branding.name}
              </Text>
              <Text color="onPrimary" align="center">
                Career Center
              </Text>
            </Column>
          </Column>
        </BrandHeader>
      }
    >
      <ScrollBody>
        <Text role="heading" variant="heading">
          Welcome back
        </Text>
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          icon="lock-outline"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={logIn.error} />
        <Button label="Sign in" isBusy={logIn.isPending} onPress={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
