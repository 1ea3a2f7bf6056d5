import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Column,
  EMAIL_FIELD_PROPS,
  FormTextField,
  Row,
  Screen,
  ScrollBody,
  Text,
  TextLink,
} from '@/components';
import { PasswordField } from '@/components/passwords/PasswordField';
import { useLogIn } from '@/hooks/api/useAuth';
import { PLATFORM_BRANDING, useBranding } from '@/hooks/useBranding';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { SessionEndReason } from '@/store/sessionStore';
import { spacing } from '@/theme/tokens';
import type { LoginContinuation } from '@/types/navigation/accounts';
import { currentPasswordSchema } from '@/utils/passwords';
import { emailSchema } from '@/utils/validation';

import { AuthErrorBanner } from '../components/AuthErrorBanner';
import { BrandHero } from '../components/BrandHero';

const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

const END_REASON_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  idleTimeout: 'You were away for a while, so we signed you out.',
  unauthorized: 'Your session has ended. Sign in again to continue.',
};

export function SignInScreen(): ReactElement {
  const nextLinkPath = useRouteParams<'SignIn'>()?.nextLinkPath;
  const branding = useBranding();
  const navigation = useStackNavigation();
  const endReason = useStore(useRuntime().sessionStore, state => state.endReason);
  const endMessage = endReason && END_REASON_MESSAGES[endReason];
  const logIn = useLogIn(nextLinkPath);
  const { control, getValues, handleSubmit, resetField, setFocus } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  // The screen stays below the MFA step, where going back must not reveal the password.
  const submitForm = handleSubmit(values =>
    logIn.mutate(values, { onSuccess: () => resetField('password') }),
  );

  return (
    <Screen header={<BrandHero branding={branding} />}>
      <ScrollBody>
        <Text role="heading" variant="heading">
          Welcome back
        </Text>
        {endMessage && logIn.isIdle ? (
          <Banner tone="muted" icon="clock-outline" message={endMessage} />
        ) : null}
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
        <Column align="flex-end">
          <TextLink
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: getValues('email'), nextLinkPath })
            }
          />
        </Column>
        <AuthErrorBanner error={logIn.error} onRetry={submitForm} />
        <Button label="Sign in" isBusy={logIn.isPending} onPress={submitForm} />
        <Button
          label="I have an invite code"
          icon="ticket-confirmation-outline"
          variant="secondary"
          onPress={() => navigation.navigate('EnterCode')}
        />
        <NewcomerLinks nextLinkPath={nextLinkPath} />
      </ScrollBody>
    </Screen>
  );
}

function NewcomerLinks({ nextLinkPath }: LoginContinuation): ReactElement {
  const navigation = useStackNavigation();
  const isUnbranded = useBranding() === PLATFORM_BRANDING;
  const hasBuiltInCode = useRuntime().config.institutionCode !== null;
  return (
    <Column
      gap="xl"
      align="center"
      justify="flex-end"
      style={{ flexGrow: 1, paddingVertical: spacing.sm }}
    >
      <Row gap="xs" justify="center" isWrapping>
        <Text variant="caption" color="muted">
          New here?
        </Text>
        <TextLink
          label="Create an account"
          onPress={() => navigation.navigate('Register', { nextLinkPath })}
        />
      </Row>
      {!hasBuiltInCode && (
        <TextLink
          label={isUnbranded ? 'Use an institution code' : 'Use another institution'}
          onPress={() => navigation.navigate('ChooseInstitution')}
        />
      )}
    </Column>
  );
}
