import type { ReactElement } from 'react';

import { Badge, Column, layout, ListCard, Row, Section, Text, TextLink } from '@/components';
import { spacing } from '@/theme/tokens';

import type { AdviceBlock } from '../../document/types';

export interface AdviceActions {
  onPlanAdvice?: (scaleKey: string) => void;
}

export function AdviceList({
  title,
  items,
  onPlanAdvice,
}: AdviceBlock & AdviceActions): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {items.map(({ scaleKey, scaleName, badge, text }) => (
          <Column key={scaleKey} gap="sm" style={{ padding: spacing.lg }}>
            <Row>
              <Text variant="subtitle" style={layout.fill}>
                {scaleName}
              </Text>
              <Badge {...badge} />
            </Row>
            <Text variant="caption">{text}</Text>
            {onPlanAdvice && (
              <TextLink
                label="Add to action plan"
                icon="plus"
                onPress={() => onPlanAdvice(scaleKey)}
              />
            )}
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}
