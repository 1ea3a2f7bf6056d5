import type { ReactElement } from 'react';

import { describeViewerTimeZone } from './sessionText';
import { IconCaption } from '../common/IconCaption';

export function TimeZoneNote(): ReactElement {
  return <IconCaption icon="earth" text={describeViewerTimeZone()} />;
}
