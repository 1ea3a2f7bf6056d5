import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { formatCountdown } from '@/utils/countdown';

import { useSecondsLeft, useSecondsSpent } from '../hooks/useTimers';

const URGENT_SECONDS = 60;

interface PlayerTimerProps {
  attemptId: string;
  deadline: string | null;
}

/** Holds the ticking state, so that a tick re-renders nothing else. */
export function PlayerTimer({ attemptId, deadline }: PlayerTimerProps): ReactElement {
  const secondsSpent = useSecondsSpent(attemptId);
  return deadline ? (
    <Countdown deadline={deadline} />
  ) : (
    <TimerPill label="Time spent" seconds={secondsSpent} />
  );
}

function Countdown({ deadline }: { deadline: string }): ReactElement {
  const secondsLeft = useSecondsLeft(deadline);
  return (
    <TimerPill label="Time left" seconds={secondsLeft} isUrgent={secondsLeft <= URGENT_SECONDS} />
  );
}

interface TimerPillProps {
  label: string;
  seconds: number;
  isUrgent?: boolean;
}

function TimerPill({ label, seconds, isUrgent }: TimerPillProps): ReactElement {
  const { colors } = useTheme();
  const color = isUrgent ? 'danger' : 'onPrimary';
  const time = formatCountdown(seconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${label} ${time}`}
      gap="xs"
      style={[
        styles.pill,
        { borderColor: applyOpacity(colors.onPrimary, 0.4) },
        isUrgent && { backgroundColor: colors.surface },
      ]}
    >
      <Icon name={isUrgent ? 'timer-alert-outline' : 'timer-outline'} size={16} color={color} />
      <Text variant="subtitle" color={color} isTabular maxFontSizeMultiplier={1.4}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: spacing.sm,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
