import { Children, type ReactElement, type ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useScreenLayout';

import { Column, Row } from './Flex';
import { layout } from './styles';

/** Gives each child the same width, as for two footer buttons. Large text stacks them. */
export function EqualRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <Row gap={isStacked ? 'sm' : 'md'} align="stretch" isWrapping={isStacked}>
      {Children.map(children, child =>
        child ? <Column style={isStacked ? { width: '100%' } : layout.fill}>{child}</Column> : null,
      )}
    </Row>
  );
}
