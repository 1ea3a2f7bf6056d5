import { type ReactElement, type ReactNode, useState } from 'react';

import { ApiError } from '@/api/errors';
import { Button, CODE_LENGTH, CodeInput, Screen, ScreenHeader, ScrollBody } from '@/components';

import { AuthErrorBanner } from './AuthErrorBanner';

interface SixDigitCodeStepProps {
  title: string;
  submitLabel: string;
  submission: { isPending: boolean; error: Error | null };
  autoFocus?: boolean;
  /** Shown below the code boxes. */
  alternative?: ReactNode;
  children: ReactNode;
  /** Pass `onError` on to the mutation. It empties the boxes after a refusal. */
  onSubmit(code: string, onError: (error: Error) => void): void;
}

export function SixDigitCodeStep(props: SixDigitCodeStepProps): ReactElement {
  const { title, submitLabel, submission, autoFocus, alternative, children, onSubmit } = props;
  const [code, setCode] = useState('');

  function submitCode(enteredCode: string): void {
    if (!submission.isPending) {
      onSubmit(enteredCode, error => error instanceof ApiError && setCode(''));
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={submitLabel}
          isBusy={submission.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollBody>
        {children}
        <CodeInput
          autoFocus={autoFocus}
          value={code}
          hasError={submission.error !== null && code === ''}
          onChange={setCode}
          onComplete={submitCode}
        />
        <AuthErrorBanner error={submission.error} />
        {alternative}
      </ScrollBody>
    </Screen>
  );
}
