import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Row, Text } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  caption: string;
  statusIcon?: IconName;
}

export function MessageBubble({
  body,
  isOwn,
  caption,
  statusIcon,
}: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const captionColor = isOwn ? 'onPrimary' : 'muted';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        {
          backgroundColor: isOwn ? colors.primary : colors.surface,
          borderColor: isOwn ? colors.primaryOutline : colors.border,
        },
      ]}
    >
      <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
        {body}
      </Text>
      <Row gap="xs" justify="flex-end">
        <Text variant="small" weight="regular" color={captionColor}>
          {caption}
        </Text>
        {statusIcon && <Icon name={statusIcon} size={14} color={captionColor} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    gap: 2,
    marginTop: spacing.sm,
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  otherBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
});
