import { type ReactElement, useState } from 'react';

import { toggleId } from '@/utils/selection';
import { formatCount } from '@/utils/text';

import { CandidateSheet } from './CandidateSheet';
import { PickerField, type PickerFieldProps } from '../forms/PickerField';

interface CandidatesFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  value: readonly string[];
  onChange(candidateIds: string[]): void;
}

/** Chooses any number of candidates by their membership IDs. */
export function CandidatesField({
  value,
  onChange,
  ...fieldProps
}: CandidatesFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="account-outline"
        {...fieldProps}
        valueText={value.length > 0 ? formatCount(value.length, 'candidate') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CandidateSheet
          title={fieldProps.label}
          isMultiple
          selectedIds={value}
          onSelect={candidate => onChange(toggleId(value, candidate.id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
