import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useScreenLayout';
import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface QuickAction extends Required<Action> {
  tone: Tone;
}

/** The grid of shortcuts on a home screen. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const width = useHasLargeText() ? '50%' : '33.33%';
  return (
    <Card style={styles.grid}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.action, { width }]}
        >
          <IconCircle icon={icon} tone={tone} size={44} />
          <Text variant="small" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  action: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
