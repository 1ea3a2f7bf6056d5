import type { ReactElement } from 'react';

import { IconCaption } from './IconCaption';
import { describeViewerTimeZone } from './sessionText';

export function TimeZoneNote(): ReactElement {
  return <IconCaption icon="earth" text={describeViewerTimeZone()} />;
}
