import { useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandSurface } from '@/components/brand/BrandSurface';
import { Logo } from '@/components/brand/Logo';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { ROLE_LABELS } from '@/components/common/roleLabels';
import { layout } from '@/components/layout/styles';
import { ListRow } from '@/components/lists/ListRow';
import { useBranding } from '@/hooks/useBranding';
import { useIdentity } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';

import type { ScreenRoute } from './routeTypes';

interface DrawerContentProps {
  screens: ScreenRoute[];
  onClose(): void;
}

export function DrawerContent({ screens, onClose }: DrawerContentProps): ReactElement {
  const { user, role } = useIdentity();
  const branding = useBranding();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const signOut = useSignOut();
  const isClosed = useDrawerStatus() === 'closed';
  const items = screens
    .flatMap(({ name, drawerItem }) => (drawerItem ? [{ name, ...drawerItem }] : []))
    .sort((first, second) => first.order - second.order);

  return (
    <View
      role="navigation"
      aria-label="Menu"
      aria-hidden={isClosed}
      style={[layout.fill, { paddingBottom: insets.bottom }]}
    >
      <BrandSurface
        style={{ gap: spacing.md, padding: spacing.lg, paddingTop: insets.top + spacing.xl }}
      >
        <Logo size={48} />
        <View>
          <Text variant="title" color="onPrimary" numberOfLines={2}>
            {user.fullName}
          </Text>
          <Text variant="caption" color="onPrimary" numberOfLines={2}>
            {role && `${ROLE_LABELS[role]} · `}
            {branding.name}
          </Text>
        </View>
      </BrandSurface>
      <ScrollView contentContainerStyle={{ paddingVertical: spacing.sm }}>
        {items.map(({ name, label, icon }) => (
          <ListRow
            key={name}
            title={label}
            leading={<Icon name={icon} color="muted" />}
            trailing={null}
            onPress={() => {
              onClose();
              navigation.dispatch(CommonActions.navigate(name));
            }}
          />
        ))}
      </ScrollView>
      <Divider />
      <ListRow
        title="Sign out"
        titleColor="danger"
        leading={<Icon name="logout" color="danger" />}
        trailing={null}
        onPress={signOut}
      />
    </View>
  );
}
