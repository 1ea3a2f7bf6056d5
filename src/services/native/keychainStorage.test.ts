import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychainStorage } from './keychainStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a missing entry reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychainStorage.getItem('refreshToken')).toBeNull();
});

test('an entry cannot be restored to another device', async () => {
  await keychainStorage.setItem('refreshToken', 'secret');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe(
    ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});
