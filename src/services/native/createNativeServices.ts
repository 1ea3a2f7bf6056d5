import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { AppConfig } from '@/config/appConfig';

import { createReferenceBilling } from '../billing/referenceBilling';
import { systemClock } from '../systemClock';
import type { NativeViews, Services } from '../types';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeGradient } from './NativeGradient';
import { createConnectivity } from './connectivity';
import { keychainStorage } from './keychainStorage';
import { createLocalNotifications } from './localNotifications';
import { pickers } from './pickers';
import { sharing } from './sharing';

export const nativeViews: NativeViews = { Gradient: NativeGradient, DatePicker: NativeDatePicker };

export function createNativeServices(config: AppConfig): Services {
  return {
    billing: createReferenceBilling(),
    clock: systemClock,
    connectivity: createConnectivity(config.apiUrl),
    deviceName: getDeviceName(),
    haptics: {
      playFeedback: kind => trigger(kind === 'success' ? 'notificationSuccess' : 'selection'),
    },
    notifications: createLocalNotifications(systemClock),
    pickers,
    secureStorage: keychainStorage,
    sharing,
    storage: AsyncStorage,
  };
}

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
