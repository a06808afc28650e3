import type { ComponentType, ReactNode } from 'react';
import type { HostInstance } from 'react-native';

import type { ColorScheme } from '@/constants/colors';
import type { DiaryDatabase } from '@/database/types';
import type { DeviceLocale } from '@/domain/dateFormatter';
import type { LockRecord } from '@/domain/lock';
import type { Reminder } from '@/domain/reminders';
import type { ThemeMode } from '@/domain/settings';
import type { LocalDateTime, Timestamp, TimeZone } from '@/domain/timestamps';
import type { ProtectedBackup } from '@/domain/transfer/backup/protectedBackup';

export type Unsubscribe = () => void;

export interface ClockService {
  getEpochMs: () => number;
  getTimestamp: () => Timestamp;
  /** Returns a snapshot of the device's current time zone. */
  getTimeZone: () => TimeZone;
}

export interface LocaleService {
  getLocale: () => DeviceLocale;
}

export interface EncryptedBytes {
  /** 12 random bytes. */
  nonce: Uint8Array;
  /** Ends with the 16-byte authentication tag. */
  ciphertext: Uint8Array;
}

export interface CryptoService {
  /** Returns the 32-byte Argon2id key. `onProgress` receives the finished fraction, from 0 to 1. */
  deriveKey: (
    password: string,
    parameters: Pick<ProtectedBackup, 'salt' | 'kdf'>,
    onProgress: (fraction: number) => void,
  ) => Promise<Uint8Array>;
  createUuid: () => string;
  /** `byteCount` is at most 1024. */
  createRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  /** Returns 16 random bytes as hexadecimal text. */
  createSalt: () => Promise<string>;
  /** Returns the digest as hexadecimal text. */
  computeSha256: (text: string) => Promise<string>;
  /** Encrypts with AES-256-GCM. `key` has 32 bytes. */
  encryptBytes: (plaintext: Uint8Array, key: Uint8Array) => Promise<EncryptedBytes>;
  /** Resolves to null if authentication fails, because `key` is wrong or the data was altered. */
  decryptBytes: (encrypted: EncryptedBytes, key: Uint8Array) => Promise<Uint8Array | null>;
}

/** The lock's single value in the Keychain or Keystore. */
export interface SecureStoreService {
  readLockRecord: () => Promise<LockRecord | null>;
  /** Null deletes the value. */
  saveLockRecord: (record: LockRecord | null) => Promise<void>;
}

export type BiometricMethod = 'faceId' | 'touchId' | 'faceOrFingerprint';
export type BiometricResult = 'match' | 'cancelled' | 'failed';

export interface BiometricsService {
  /** Resolves to null if no strong biometric is enrolled, or if the system refuses its use. */
  readMethod: () => Promise<BiometricMethod | null>;
  /** Shows the system prompt, which never accepts the device passcode. */
  authenticateUser: (prompt: { message: string; cancelLabel: string }) => Promise<BiometricResult>;
}

export interface ScreenPrivacyService {
  /** Hides the app's content in the app switcher while enabled. */
  setProtection: (isEnabled: boolean) => void;
  /** Closes an open share sheet, which would stay above the lock screen. */
  dismissShareSheet: () => void;
}

/** `requestable` means that permission is not granted, but the system would show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ReminderTap {
  reminderId: string;
  /** The epoch time at which the system delivered the notification. */
  deliveredAtMs: number;
}

export interface NotificationService {
  readPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`. */
  requestPermission: () => Promise<NotificationPermission>;
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  /** Removes the reminder, whether it is pending or delivered. */
  cancelReminder: (id: string) => Promise<void>;
  cancelAllReminders: () => Promise<void>;
  /** Also reports a tap that launched the app. */
  subscribeToTaps: (onTap: (tap: ReminderTap) => void) => Unsubscribe;
}

export interface SystemSettingsService {
  openAppSettings: () => void;
  /** Null where the system has no such setting: on iOS and before Android 12. */
  openExactAlarmSettings: (() => void) | null;
}

/** The share sheet does not report whether the user sent the file or cancelled. */
export type ShareResult = 'opened' | 'unavailable';

export type PickResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'cancelled' };

export interface FileService {
  shareText: (file: {
    fileName: string;
    type: 'csv' | 'json';
    text: string;
  }) => Promise<ShareResult>;
  /** Resolves to the URI that `sharePdf` takes. */
  printPdf: (file: { fileName: string; html: string }) => Promise<string>;
  sharePdf: (uri: string) => Promise<ShareResult>;
  /** A file whose reported size exceeds `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickResult>;
  /** Deletes shared files and the temporary copies of the picker and the printer. */
  deleteCachedFiles: () => void;
  /** Deletes the shared and printed files that are at least ten minutes old at `nowMs`. */
  deleteExpiredExports: (nowMs: number) => void;
}

export interface HapticsService {
  playSelection: () => void;
  playImpact: () => void;
}

export interface AccessibilityPreferences {
  isHighContrast: boolean;
  isScreenReaderEnabled: boolean;
}

export interface AccessibilityService {
  announceMessage: (message: string) => void;
  moveFocus: (target: HostInstance) => void;
  readPreferences: () => Promise<AccessibilityPreferences>;
  subscribeToPreferences: (onChange: () => void) => Unsubscribe;
}

export interface AppearanceService {
  /** Applies the theme to native UI, such as the keyboard, pickers and the root view. */
  applyTheme: (themeMode: ThemeMode, backgroundColor: string) => void;
}

export interface DateTimeFieldProps {
  mode: 'datetime' | 'date' | 'time';
  label: string;
  value: LocalDateTime;
  /** Receives the picked wall-clock time with zero seconds. */
  onChange: (value: LocalDateTime) => void;
  locale: DeviceLocale;
  colorScheme: ColorScheme;
  renderTrigger: (onPress: () => void) => ReactNode;
}

/** Every device capability of the app. An entry point passes an implementation to `AppRoot`. */
export interface Services {
  database: DiaryDatabase;
  clock: ClockService;
  locale: LocaleService;
  crypto: CryptoService;
  secureStore: SecureStoreService;
  biometrics: BiometricsService;
  screenPrivacy: ScreenPrivacyService;
  notifications: NotificationService;
  systemSettings: SystemSettingsService;
  files: FileService;
  haptics: HapticsService;
  accessibility: AccessibilityService;
  appearance: AppearanceService;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
