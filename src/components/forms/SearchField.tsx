import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/utils/validation';

import { TextField } from './TextField';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      maxFontSizeMultiplier={1.4}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
