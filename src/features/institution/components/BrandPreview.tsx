import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandSurface, Card, Column, IconCircle, ListRow, Logo, Row, Text } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

/** A candidate's home in the surrounding theme. */
export function BrandPreview({
  name,
  logoUri,
}: {
  name: string;
  logoUri: string | null;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`Preview of ${name} as candidates see it`}>
      <Card style={styles.card}>
        <BrandSurface style={styles.header}>
          <Row>
            <Logo imageUri={logoUri} />
            <Column isFilling>
              <Text variant="small" weight="regular" color="onPrimary" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="title" color="onPrimary">
                Your assessments
              </Text>
            </Column>
          </Row>
        </BrandSurface>
        <ListRow
          title="Career Interests"
          subtitle="What candidates will see"
          leading={<IconCircle icon="compass-outline" />}
          trailing={
            <View
              style={[
                styles.pill,
                { backgroundColor: colors.primary, borderColor: colors.primaryOutline },
              ]}
            >
              <Text variant="label" color="onPrimary">
                Start
              </Text>
            </View>
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { padding: 14 },
  pill: {
    borderRadius: radius.round,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
