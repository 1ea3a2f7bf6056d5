import { type ReactElement, type ReactNode, useState } from 'react';

import type { Mutation } from '@/hooks/api/useApiMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

import { Button } from '../common/Button';
import { TextField } from '../forms/TextField';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollBody } from '../layout/ScrollBody';

interface NoteFormProps<Data> {
  title: string;
  label: string;
  placeholder: string;
  hint: string;
  submitLabel: string;
  isDestructive?: boolean;
  mutation: Mutation<string, Data>;
  /** Shown above the note. */
  children: ReactNode;
}

/** A modal screen that confirms an action with an optional note. */
export function NoteForm<Data>(props: NoteFormProps<Data>): ReactElement {
  const { title, submitLabel, isDestructive, mutation, children, ...fieldProps } = props;
  const [note, setNote] = useState('');
  const leaveScreen = useDiscardGuard(note !== '');
  return (
    <Screen
      header={<ScreenHeader title={title} backKind="close" />}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate(note, { onSuccess: () => leaveScreen() })}
        />
      }
    >
      <ScrollBody>
        {children}
        <TextField
          {...fieldProps}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </ScrollBody>
    </Screen>
  );
}
