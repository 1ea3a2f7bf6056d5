import type { ReactElement } from 'react';

import { Icon } from '../common/Icon';

/** The check of a selectable ListRow. */
export function SelectionMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      color={isChecked ? 'brand' : 'muted'}
    />
  );
}
