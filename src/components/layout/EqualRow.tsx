import { Children, type ReactElement, type ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useScreenLayout';

import { Column, Row } from './Flex';

/** Gives each child the same width, as for two footer buttons. Large text stacks them. */
export function EqualRow({ children }: { children: ReactNode }): ReactElement {
  return useHasLargeText() ? (
    <Column gap="sm">{children}</Column>
  ) : (
    <Row align="stretch">
      {Children.map(children, child => (child ? <Column isFilling>{child}</Column> : null))}
    </Row>
  );
}
