import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { WHITE } from '@/theme/colors';

import { ListRow } from '../lists/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={WHITE}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
        />
      }
    />
  );
}
