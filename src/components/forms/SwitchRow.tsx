import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { WHITE } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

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
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={WHITE}
          style={{ alignSelf: 'center', marginHorizontal: spacing.md }}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
        />
      }
    />
  );
}
