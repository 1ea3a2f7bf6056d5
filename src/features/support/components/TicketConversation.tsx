import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '@/components';
import type { TicketDetail } from '@/hooks/api/useTickets';
import { useIdentity } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

export function TicketConversation({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { colors } = useTheme();
  const isOperator = useIdentity().role === 'operator';
  const authorLabel = isOperator ? getFirstName(ticket.authorName) : 'You';
  const ownColors = { backgroundColor: colors.primary, borderColor: colors.primaryOutline };
  return (
    <Column gap="md">
      {ticket.messages.map(({ id, isFromOperator, body, createdAt }) => {
        const isOwn = isFromOperator === isOperator;
        return (
          <Column key={id} accessible gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
            <Card style={[styles.bubble, isOwn && ownColors]}>
              <Text color={isOwn ? 'onPrimary' : 'text'} selectable>
                {body}
              </Text>
            </Card>
            <Text variant="small" weight="regular" color="muted">
              {isFromOperator ? 'Support' : authorLabel} · {formatDateTime(createdAt)}
            </Text>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', padding: spacing.md },
});
