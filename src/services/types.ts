import type { ComponentType } from 'react';

import type { ColorScheme } from '@/theme/createTheme';
import type { UploadFile } from '@/types/files';

import type { BillingService } from './billing/billingService';

export interface Clock {
  /** Milliseconds since the epoch. The user can change it. */
  getCurrentTime(): number;
  /** Milliseconds since an arbitrary origin. Never decreases while the app runs. */
  getMonotonicTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type ImagePickResult =
  { status: 'picked'; file: UploadFile } | { status: 'cancelled' } | { status: 'denied' };

export interface Pickers {
  /** Scales the image down to `maxDimension` pixels a side. */
  pickImage(maxDimension: number): Promise<ImagePickResult>;
  /** Resolves to null when the user cancels. */
  pickDocument(format: 'csv' | 'json'): Promise<UploadFile | null>;
}

export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /** `baseName` has no extension. */
  shareTextFile(file: { baseName: string; format: 'csv' | 'json'; content: string }): Promise<void>;
  /** Prints `html` to an A4 PDF. */
  sharePdf(file: { baseName: string; html: string }): Promise<void>;
  /** Erases copied text, the files written for sharing, and the copies of picked documents. */
  eraseSharedContent(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  linkPath: string | null;
}

export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Makes `notifications` the only scheduled ones. `displayAt` is milliseconds since the epoch. */
  replaceSchedule(notifications: (LocalNotification & { displayAt: number })[]): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  cancelAll(): Promise<void>;
  /** Calls `listener` when the user opens a notification. Returns the unsubscribe function. */
  subscribeToPresses(listener: (linkPath: string) => void): () => void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success'): void;
}

/** The phone's capabilities. An entry point hands in native adapters or stand-ins. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  connectivity: Connectivity;
  /** Names this phone in the list of signed-in devices. */
  deviceName: string;
  haptics: Haptics;
  notifications: LocalNotifications;
  pickers: Pickers;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
}

export interface GradientProps {
  colors: [string, string];
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  timeZone?: string;
  colorScheme: ColorScheme;
  onChange(value: Date): void;
  onClose(): void;
}

export interface NativeViews {
  /** Fills its parent diagonally. */
  Gradient: ComponentType<GradientProps>;
  /** A dialog on Android, and an inline view elsewhere. */
  DatePicker: ComponentType<DatePickerProps>;
}
