import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useBranding } from '@/hooks/useBranding';
import { spacing } from '@/theme/tokens';

import { BrandHeader } from './BrandSurface';
import { Logo } from './Logo';
import { NotificationBell } from './NotificationBell';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';

interface TabHeaderProps {
  title: string;
  /** Figures below the title, in the `onPrimary` color. */
  children?: ReactNode;
}

/** The header of every tab: the brand, the title, the bell and the drawer's button. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const branding = useBranding();
  const navigation = useNavigation();
  return (
    <BrandHeader>
      <Row>
        <Logo />
        <Column isFilling>
          <Text variant="small" weight="regular" color="onPrimary" numberOfLines={1}>
            {branding.name}
          </Text>
          <Text role="heading" variant="title" color="onPrimary" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <Row style={{ gap: 0, marginHorizontal: -spacing.sm }}>
          <NotificationBell />
          <IconButton
            icon="menu"
            label="Open menu"
            color="onPrimary"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        </Row>
      </Row>
      {children}
    </BrandHeader>
  );
}
