import { Children, type ReactElement, type ReactNode } from 'react';

import { Column, Row } from './Flex';

/** Gives each child the same width, as for two footer buttons or a pair of tiles. */
export function EqualRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch">
      {Children.map(children, child => (child ? <Column isFilling>{child}</Column> : null))}
    </Row>
  );
}
