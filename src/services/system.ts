import type { ComponentType } from 'react';

import type { GpsFix } from '@/domain/forms/gps';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  getTime: () => number;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface LocationProvider {
  /** Asks for foreground permission if the user has not decided yet. */
  requestAccess: () => Promise<'granted' | 'permission_denied' | 'services_disabled'>;
  /** May never settle. */
  getCurrentFix: () => Promise<GpsFix>;
  getLastKnownFix: () => Promise<GpsFix | null>;
}

export interface LinkOpener {
  /** Resolves to false if no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Returns the URL that opens `path` in this app. */
  createAppUrl: (path: string) => string;
  /** Opens `url` in the system browser. Resolves to the URL that it redirected to, or null if cancelled. */
  openAuthSession: (url: string, redirectUrl: string) => Promise<string | null>;
}

export interface Haptics {
  play: (feedback: 'selection' | 'success' | 'error') => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  isDark: boolean;
  accentColor: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A `dialog` picker confirms and dismisses itself. An `inline` picker needs a dialog around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}

export interface SystemServices {
  appVersion: string;
  platform: 'ios' | 'android';
  clock: Clock;
  createId: () => string;
  /** Returns the user's preferred locales as BCP 47 tags, the most preferred first. */
  getLocales: () => string[];
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  links: LinkOpener;
  haptics: Haptics;
  /** Sets the color scheme of native views, such as pickers and the share sheet. */
  setColorScheme: (appearance: 'system' | 'light' | 'dark') => void;
  dateTimePicker: DateTimePicker;
}
