import type { ReactElement } from 'react';

import { Icon, IconCircle, ListCard, ListRow, Row, Text } from '@/components';
import { formatNumber } from '@/utils/text';

import type { AttentionItem } from '../useAttentionItems';

export function AttentionList({ items }: { items: AttentionItem[] }): ReactElement {
  return (
    <ListCard>
      {items.length === 0 && (
        <ListRow
          title="All caught up"
          subtitle="No approval, payment or ticket is waiting"
          leading={<IconCircle icon="check-all" tone="success" />}
        />
      )}
      {items.map(({ count, icon, tone, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          {...rowProps}
          leading={<IconCircle icon={icon} tone={tone} />}
          trailing={
            <Row gap="xs">
              <Text variant="title" isTabular>
                {formatNumber(count)}
              </Text>
              <Icon name="chevron-right" color="muted" />
            </Row>
          }
        />
      ))}
    </ListCard>
  );
}
