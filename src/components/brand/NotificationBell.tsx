import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnreadNotifications } from '@/hooks/api/useNotifications';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { layout } from '../layout/styles';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactElement {
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const unreadCount = useUnreadNotifications().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        color="onPrimary"
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[layout.center, styles.badge, { backgroundColor: colors.onPrimary }]}
        >
          <Text
            variant="small"
            weight="bold"
            allowFontScaling={false}
            style={{ color: colors.primary }}
          >
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.round,
    height: 17,
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: 2,
    top: 3,
  },
});
