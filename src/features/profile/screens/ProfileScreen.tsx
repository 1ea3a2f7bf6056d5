import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  SelectField,
  TabHeader,
} from '@/components';
import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'Same as phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ProfileScreen(): ReactElement {
  const { user } = useIdentity();
  const { preferencesStore } = useRuntime();
  const colorScheme = useStore(preferencesStore, state => state.colorScheme);
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ScrollBody>
        <ListCard>
          <ListRow
            title={user.fullName}
            subtitle={user.email}
            leading={<Avatar name={user.fullName} size={56} />}
          />
        </ListCard>
        <SelectField
          label="Color scheme"
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={value => preferencesStore.setState({ colorScheme: value })}
        />
        <Button label="Sign out" variant="dangerOutline" onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
