import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '@/components';
import { SessionRow } from '@/components/mentoring/SessionRow';
import type { MentorSession } from '@/hooks/api/useMentorSessions';
import { spacing } from '@/theme/tokens';

import { RequestActions } from './RequestActions';

export function RequestCard({ session }: { session: MentorSession }): ReactElement {
  return (
    <Card style={styles.card}>
      <SessionRow session={session} isStateHidden />
      <Column gap="md" style={styles.body}>
        {session.note ? <Text numberOfLines={3}>{session.note}</Text> : null}
        <RequestActions session={session} isCompact />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
