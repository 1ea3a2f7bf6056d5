import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button, FormTextField, Screen, ScreenHeader, ScrollBody } from '@/components';
import { fonts } from '@/theme/tokens';
import { createTextSchema } from '@/utils/validation';

import { AuthErrorBanner } from './AuthErrorBanner';
import { StepIntro, type StepIntroProps } from './StepIntro';

const codeSchema = object({ code: createTextSchema('Enter the code') });

interface TextCodeStepProps {
  title: string;
  intro: StepIntroProps;
  fieldLabel: string;
  /** Shown at the field, in place of the error of `submission`. */
  fieldError?: string;
  initialCode?: string;
  submission: { isPending: boolean; error: Error | null };
  children?: ReactNode;
  onSubmit(code: string): void;
}

/** A screen that asks for one code of letters and digits. */
export function TextCodeStep(props: TextCodeStepProps): ReactElement {
  const {
    title,
    intro,
    fieldLabel,
    fieldError,
    initialCode = '',
    submission,
    children,
    onSubmit,
  } = props;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(codeSchema),
    values: { code: initialCode },
  });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Continue" isBusy={submission.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <StepIntro {...intro} />
        <FormTextField
          control={control}
          name="code"
          label={fieldLabel}
          error={fieldError}
          autoFocus={!initialCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          style={{
            fontFamily: fonts.bold,
            fontSize: 20,
            letterSpacing: 2,
            minHeight: 54,
            textAlign: 'center',
          }}
        />
        {!fieldError && <AuthErrorBanner error={submission.error} onRetry={submitForm} />}
        {children}
      </ScrollBody>
    </Screen>
  );
}
