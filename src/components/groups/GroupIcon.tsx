import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import type { Tone } from '@/theme/createTheme';

import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';

type GroupKind = Schemas['GroupKind'];

export const GROUP_KINDS: Record<GroupKind, { label: string; icon: IconName; tone: Tone }> = {
  class: { label: 'Class', icon: 'google-classroom', tone: 'success' },
  campus: { label: 'Campus', icon: 'domain', tone: 'brand' },
  department: { label: 'Department', icon: 'sitemap-outline', tone: 'warning' },
  other: { label: 'Other', icon: 'account-group-outline', tone: 'accent' },
};

export function GroupIcon({ kind }: { kind: GroupKind }): ReactElement {
  const { icon, tone } = GROUP_KINDS[kind];
  return <IconCircle icon={icon} tone={tone} size={36} />;
}
