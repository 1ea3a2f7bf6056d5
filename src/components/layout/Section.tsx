import type { ReactElement, ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useScreenLayout';

import { Column, Row } from './Flex';
import { layout } from './styles';
import type { Action } from '../common/Button';
import { Text } from '../common/Text';
import { TextLink } from '../common/TextLink';

interface SectionProps {
  title: string;
  /** A link beside the title, such as "See all". */
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row justify="space-between" isWrapping={useHasLargeText()}>
        <Text role="heading" variant="subtitle" weight="bold" style={layout.shrink}>
          {title}
        </Text>
        {action && <TextLink label={action.label} onPress={action.onPress} />}
      </Row>
      {children}
    </Column>
  );
}
