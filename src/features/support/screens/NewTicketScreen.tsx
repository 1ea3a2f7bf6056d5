import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { ImagePickerCard } from '@/components/images/ImagePickerCard';
import { useCreateTicket } from '@/hooks/api/useTickets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { UploadFile } from '@/types/files';
import { createIdempotencyKey } from '@/utils/identifiers';
import { createTextSchema, MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

const SCREENSHOT_LIMITS = { maxDimension: 1280, maxMegabytes: 5 };

const ticketSchema = object({
  subject: createTextSchema('Enter a subject'),
  body: createTextSchema('Describe what happened', MAX_LONG_TEXT_LENGTH),
});

export function NewTicketScreen(): ReactElement {
  const navigation = useStackNavigation();
  const createTicket = useCreateTicket();
  const [screenshot, setScreenshot] = useState<UploadFile | null>(null);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(ticketSchema),
    defaultValues: { subject: '', body: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty || screenshot !== null);

  const sendTicket = handleSubmit(({ subject, body }) => {
    // Only an unchanged ticket reuses its key: the server ignores the content of a retry.
    const previous = createTicket.variables;
    const isRetry =
      previous?.subject === subject && previous.body === body && previous.screenshot === screenshot;
    const idempotencyKey = isRetry ? previous.idempotencyKey : createIdempotencyKey();
    createTicket.mutate(
      { subject, body, screenshot, idempotencyKey },
      { onSuccess: ({ id }) => leaveScreen(() => navigation.replace('Ticket', { ticketId: id })) },
    );
  });

  return (
    <Screen
      header={<ScreenHeader title="New ticket" backKind="close" />}
      footer={
        <>
          <ErrorBanner error={createTicket.error} />
          <Button label="Send ticket" isBusy={createTicket.isPending} onPress={sendTicket} />
        </>
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          placeholder="In a few words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          control={control}
          name="body"
          label="What happened?"
          placeholder="What you did, and what you expected"
          multiline
          style={{ minHeight: 160 }}
        />
        <ImagePickerCard
          title="Screenshot"
          limits={SCREENSHOT_LIMITS}
          imageUri={screenshot?.uri ?? null}
          onChange={setScreenshot}
        />
        <Banner
          icon="lock-outline"
          message="Only you and the support team can read this. Never send a password or a code."
        />
      </ScrollBody>
    </Screen>
  );
}
