import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  Avatar,
  Badge,
  Button,
  Card,
  ChoiceTiles,
  Column,
  IconCircle,
  ListCard,
  ListRow,
  ROLE_LABELS,
  Row,
  ScrollBody,
  Section,
  Text,
} from '@/components';
import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStackNavigation } from '@/hooks/useStackNavigation';

const ACCOUNT_ROWS = [
  { screen: 'EditProfile', title: 'Edit details', icon: 'account-edit-outline', tone: 'brand' },
  { screen: 'ChangePassword', title: 'Change password', icon: 'lock-outline', tone: 'warning' },
  { screen: 'Devices', title: 'Signed-in devices', icon: 'cellphone-check', tone: 'accent' },
  {
    screen: 'Privacy',
    title: 'Privacy and your data',
    icon: 'shield-account-outline',
    tone: 'success',
  },
] as const;

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

export function ProfileMenu(): ReactElement {
  const navigation = useStackNavigation();
  const { preferencesStore } = useRuntime();
  const colorScheme = useStore(preferencesStore, state => state.colorScheme);
  const signOut = useSignOut();
  return (
    <ScrollBody>
      <IdentityCard />
      <Section title="Account">
        <ListCard>
          {ACCOUNT_ROWS.map(({ screen, title, icon, tone }) => (
            <ListRow
              key={screen}
              title={title}
              leading={<IconCircle icon={icon} tone={tone} size={36} />}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Appearance">
        <ChoiceTiles
          label="Color scheme"
          isLabelHidden
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={value => preferencesStore.setState({ colorScheme: value })}
        />
      </Section>
      <Button label="Sign out" icon="logout" variant="dangerOutline" onPress={signOut} />
    </ScrollBody>
  );
}

function IdentityCard(): ReactElement {
  const { user, role } = useIdentity();
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={user.fullName} size={60} />
        <Column gap="sm" isFilling>
          <Column>
            <Text variant="title">{user.fullName}</Text>
            <Text variant="caption" color="muted">
              {user.email}
            </Text>
            {user.phone ? (
              <Text variant="caption" color="muted">
                {user.phone}
              </Text>
            ) : null}
          </Column>
          <Row gap="xs" isWrapping>
            {role && <Badge label={ROLE_LABELS[role]} tone="brand" />}
            {user.deletionRequestedAt !== null && (
              <Badge label="Deletion requested" tone="danger" />
            )}
            {user.mfaEnabled && (
              <Badge label="Two-step on" tone="success" icon="shield-check-outline" />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
