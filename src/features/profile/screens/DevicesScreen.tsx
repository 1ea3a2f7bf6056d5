import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  IconCircle,
  ListRow,
  PagedList,
  ROLE_LABELS,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { useDevices, useSignOutDevice, useSignOutOtherDevices } from '@/hooks/api/useProfile';
import { useConfirm } from '@/hooks/useConfirm';
import { formatTime } from '@/utils/dates';

const SIGN_OUT_CONFIRMATION = {
  message: 'Your password will be needed to sign in there again.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};

export function DevicesScreen(): ReactElement {
  const devices = useDevices();
  const signOutOtherDevices = useSignOutOtherDevices();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    if (await confirm({ ...SIGN_OUT_CONFIRMATION, title: 'Sign out all other devices?' })) {
      signOutOtherDevices.mutate();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Signed-in devices" />}
      footer={
        devices.data?.some(device => !device.isCurrent) && (
          <Button
            label="Sign out all other devices"
            variant="dangerOutline"
            isBusy={signOutOtherDevices.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    >
      <PagedList
        query={devices}
        items={devices.data}
        getKey={device => device.id}
        renderRow={device => <DeviceRow device={device} />}
        header={
          <Text color="muted">
            If you do not know a device, sign it out and change your password.
          </Text>
        }
        empty={
          <EmptyState icon="cellphone-off" title="No devices" message="Pull down to refresh." />
        }
      />
    </Screen>
  );
}

function DeviceRow({ device }: { device: Schemas['SignedInDevice'] }): ReactElement {
  const signOutDevice = useSignOutDevice();
  const confirm = useConfirm();
  const name = device.deviceName || 'Unnamed device';
  const membership = device.role ? `${ROLE_LABELS[device.role]} · ${device.institutionName}\n` : '';

  async function confirmSignOut(): Promise<void> {
    if (await confirm({ ...SIGN_OUT_CONFIRMATION, title: `Sign out ${name}?` })) {
      signOutDevice.mutate(device.id);
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={`${membership}Active at ${formatTime(device.lastActiveAt)}`}
      leading={<IconCircle icon="cellphone" tone={device.isCurrent ? 'success' : 'muted'} />}
      trailing={device.isCurrent && <Badge label="This one" tone="success" />}
      accessory={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            label={`Sign out ${name}`}
            color="danger"
            isDisabled={signOutDevice.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}
