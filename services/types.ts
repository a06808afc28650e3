import type { ComponentType, ReactNode } from 'react';
import type { HostInstance } from 'react-native';

import type { ColorScheme } from '@/constants/colors';
import type { DiaryDatabase } from '@/database/types';
import type { DeviceLocale } from '@/domain/dateFormatter';
import type { ThemeMode } from '@/domain/settings';
import type { LocalDateTime, Timestamp, TimeZone } from '@/domain/timestamps';

export type Unsubscribe = () => void;

export interface ClockService {
  getTimestamp: () => Timestamp;
  /** Returns a snapshot of the device's current time zone. */
  getTimeZone: () => TimeZone;
}

export interface LocaleService {
  getLocale: () => DeviceLocale;
}

export interface CryptoService {
  createUuid: () => string;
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
  haptics: HapticsService;
  accessibility: AccessibilityService;
  appearance: AppearanceService;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
