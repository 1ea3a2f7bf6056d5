import type { ReactElement } from 'react';

import { Column, IconCircle, type IconName, Text } from '@/components';
import { spacing } from '@/theme/tokens';

export interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps): ReactElement {
  return (
    <Column
      gap="md"
      align="center"
      style={{ paddingHorizontal: spacing.sm, paddingTop: spacing.sm }}
    >
      <IconCircle icon={icon} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
