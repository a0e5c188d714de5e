import type { AppleSignInRequest } from '@workout-meal-log/domain/api';
import type { LocalDate, LocalTime } from '@workout-meal-log/domain/dates';
import type { UnitSystem } from '@workout-meal-log/domain/units';
import type { ComponentType, PropsWithChildren } from 'react';

export type HapticEffect = 'selection' | 'lightImpact' | 'mediumImpact' | 'success' | 'error';

interface Localization {
  /** A BCP 47 tag, which selects number and date formats. */
  locale: string;
  /** The units of the device's region, which apply until a profile exists. */
  defaultUnits: UnitSystem;
}

export type AppleCredential = Omit<AppleSignInRequest, 'nonce'>;

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to `null` when the user cancels. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
}

/** A picker is a dialog that is open while it is mounted. */
export interface PickerProps<Value> {
  title: string;
  value: Value;
  onPick: (value: Value) => void;
  /** Called after `onPick`, and when the user cancels. */
  onClose: () => void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  maxDate?: LocalDate;
}

/** The device features and native views that the design system and navigation use. */
export interface UiServices {
  localization: Localization;
  playHaptic: (effect: HapticEffect) => void;
  openUrl: (url: string) => void;
  /** Opens this app's page in the system settings. */
  openSettings: () => void;
  hideSplashScreen: () => void;
  /** `null` where the platform has no Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Wraps each screen that is presented as a form sheet. */
  SheetContainer: ComponentType<PropsWithChildren>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps<LocalTime>>;
}
