import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';

/** A card of a few divided rows. Use PagedList for a list that can grow. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ gap: 0, padding: 0 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
