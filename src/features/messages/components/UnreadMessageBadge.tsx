import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Text } from '@/components';
import { useUnreadMessageCount } from '@/hooks/api/useConversations';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/text';

const MAX_SHOWN_COUNT = 9;

export function UnreadMessageBadge(): ReactElement | null {
  const { colors } = useTheme();
  const unreadCount = useUnreadMessageCount();
  if (!unreadCount) {
    return null;
  }
  return (
    <View
      aria-label={formatCount(unreadCount, 'unread message')}
      style={[layout.center, styles.badge, { backgroundColor: colors.danger }]}
    >
      <Text
        variant="small"
        weight="bold"
        maxFontSizeMultiplier={1}
        style={{ color: colors.surface }}
      >
        {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.round,
    height: 18,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: -spacing.sm,
    top: -spacing.xs,
  },
});
