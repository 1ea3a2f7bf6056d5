import type { ReactElement, ReactNode } from 'react';

import type { Branding } from '@/api/types';
import { Column, Screen, ScrollBody, Text } from '@/components';

import { BrandHero } from '../BrandHero';

interface JoinLayoutProps {
  institution: Branding;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function JoinLayout({
  institution,
  title,
  message,
  footer,
  children,
}: JoinLayoutProps): ReactElement {
  return (
    <Screen header={<BrandHero branding={institution} canGoBack />} footer={footer}>
      <ScrollBody>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}
