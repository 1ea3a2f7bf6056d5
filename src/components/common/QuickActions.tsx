import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

/** The three-column grid of shortcuts on a home screen. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  return (
    <Card style={styles.grid}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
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
  action: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm, width: '33.33%' },
});
