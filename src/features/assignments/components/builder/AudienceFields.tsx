import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceTiles, FormTextField } from '@/components';
import { CandidatesField } from '@/components/groups/CandidatesField';
import { GroupField, GroupsField } from '@/components/groups/GroupFields';

import { useFieldProps } from './useFieldProps';
import type { AssignmentValues } from '../../assignmentForm';
import { MODE_LABELS } from '../../labels';

const MODE_OPTIONS = [
  { value: 'manual', label: MODE_LABELS.manual, icon: 'email-outline' },
  { value: 'self_register', label: MODE_LABELS.self_register, icon: 'qrcode' },
] as const;

const GROUP_HINTS = {
  manual: 'Everyone in these groups and their subgroups is invited.',
  self_register: 'They can join in the app. Anyone else needs the join code.',
};

export function AudienceFields({ control }: { control: Control<AssignmentValues> }): ReactElement {
  const modeProps = useFieldProps(control, 'mode', 'groupIds');
  const groupProps = useFieldProps(control, 'groupIds');
  const candidateProps = useFieldProps(control, 'candidateIds', 'groupIds');
  const destinationProps = useFieldProps(control, 'destinationGroupId');
  return (
    <>
      <ChoiceTiles {...modeProps} label="Enrollment" options={MODE_OPTIONS} />
      <GroupsField {...groupProps} label="Groups" hint={GROUP_HINTS[modeProps.value]} />
      {modeProps.value === 'manual' ? (
        <CandidatesField
          {...candidateProps}
          label="Individual candidates"
          placeholder="Add by name"
        />
      ) : (
        <>
          <GroupField {...destinationProps} label="Group for newcomers" />
          <FormTextField
            control={control}
            name="seatLimit"
            label="Seat limit"
            placeholder="No limit"
            inputMode="numeric"
            enterKeyHint="done"
          />
        </>
      )}
    </>
  );
}
