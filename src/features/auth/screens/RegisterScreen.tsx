import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useConfirmRegistration, useStartRegistration } from '@/hooks/api/useAuth';
import { PLATFORM_BRANDING, useBranding } from '@/hooks/useBranding';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useRuntime } from '@/hooks/useRuntime';

import { type Registration, RegistrationForm } from '../components/RegistrationForm';
import { ResendCode } from '../components/ResendCode';
import { SixDigitCodeStep } from '../components/SixDigitCodeStep';
import { StepIntro } from '../components/StepIntro';

/** Both steps are one screen, so that the password stays out of the navigation state. */
export function RegisterScreen(): ReactElement {
  const nextLinkPath = useRouteParams<'Register'>()?.nextLinkPath;
  const canFound = !useRuntime().config.institutionCode && !nextLinkPath;
  const isUnbranded = useBranding() === PLATFORM_BRANDING;
  const startRegistration = useStartRegistration();
  const confirmRegistration = useConfirmRegistration(nextLinkPath);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [registration, setRegistration] = useState<Registration>({
    isFounder: canFound && isUnbranded,
    fullName: '',
    email: '',
    password: '',
  });
  usePreventRemove(isCodeSent && !confirmRegistration.isSuccess, returnToForm);

  function returnToForm(): void {
    // The next person on a shared phone could otherwise reveal the password.
    setRegistration({ ...registration, password: '' });
    setIsCodeSent(false);
  }

  function sendCode(values: Registration): void {
    setRegistration(values);
    confirmRegistration.reset();
    startRegistration.mutate(values, { onSuccess: () => setIsCodeSent(true) });
  }

  if (!isCodeSent) {
    return (
      <RegistrationForm
        defaultValues={registration}
        canFound={canFound}
        submission={startRegistration}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <SixDigitCodeStep
      title="Confirm your email"
      submitLabel="Confirm"
      submission={confirmRegistration}
      autoFocus
      alternative={
        <ResendCode request={startRegistration} onResend={() => sendCode(registration)} />
      }
      onSubmit={(code, onError) =>
        confirmRegistration.mutate({ ...registration, code }, { onError })
      }
    >
      <StepIntro
        icon="email-check-outline"
        title="Check your mail"
        message={`Enter the 6 digits we sent to ${registration.email}. If you already have an account, the mail says so instead.`}
      />
    </SixDigitCodeStep>
  );
}
