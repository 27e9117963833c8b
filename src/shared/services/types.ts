import type { ComponentType } from 'react';

import type { Appearance } from '@/shared/preferences';

import type { Billing } from './billing';
import type { Contacts } from './contacts';
import type { Database } from './database';
import type { DeviceLock } from './deviceLock';
import type { Camera, LocalFile, MediaFiles, VoiceRecorder } from './media';
import type { Push } from './push';
import type { UploadFiles } from './uploadFiles';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  /** In points from the window's bottom. The app sets it for every toast, from its anchors. */
  marginBottom?: number;
  /** Called when the toast times out or the user closes it, and not after `dismiss`. */
  onClose?: () => void;
}

export interface Toast {
  /** Replaces the visible toast. A modal hides it on Android, so close any sheet first. */
  show(options: ToastOptions): void;
  dismiss(): void;
}

export interface AlertOptions {
  title: string;
  message?: string;
  confirmLabel: string;
}

export interface ConfirmOptions extends AlertOptions {
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  alert(options: AlertOptions): Promise<void>;
}

/** The picker is open for as long as it is mounted. Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  title: string;
  value: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface Sharing {
  /** Android does not report a dismissal, so there the result is always `shared`. */
  shareText(text: string): Promise<'shared' | 'dismissed'>;
  shareFile(file: SharedFile): Promise<void>;
}

interface Links {
  openUrl(url: string): Promise<unknown>;
  canOpenUrl(url: string): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface IdentityCredential {
  identityToken: string;
  name: string | null;
}

export interface AppleCredential extends IdentityCredential {
  nonce: string;
  authorizationCode: string;
}

export interface SignInSheet<Credential> {
  /** Whether this build is configured for the provider, and the device supports it. */
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user closes the sheet. */
  requestCredential(): Promise<Credential | null>;
}

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export type LayoutDirection = 'ltr' | 'rtl';

/** What an entry point passes to the app: every dependency that can have a fake. */
export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  /** Returns a random UUID. */
  createId(): string;
  secureStorage: SecureStorage;
  database: Database;
  toast: Toast;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  sharing: Sharing;
  links: Links;
  push: Push;
  camera: Camera;
  /** A hook, because the native recorder lives as long as the component that uses it. */
  useVoiceRecorder(): VoiceRecorder;
  mediaFiles: MediaFiles;
  uploadFiles: UploadFiles;
  contacts: Contacts;
  /** Opens the system's file picker for XLSX and CSV. Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<LocalFile | null>;
  appleSignIn: SignInSheet<AppleCredential>;
  /** App Review requires the button that the system draws. */
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  googleSignIn: SignInSheet<IdentityCredential>;
  billing: Billing;
  deviceLock: DeviceLock;
  /** Deletes the photos, voice notes, spreadsheets and exports in the app's cache. */
  eraseCachedFiles(): Promise<void>;
  /** Applies `appearance` to what the system draws, such as dialogs and the keyboard. */
  setNativeAppearance(appearance: Appearance): void;
  /** A phone reloads the app when `direction` differs from the current one. */
  setLayoutDirection(direction: LayoutDirection): Promise<void>;
  /** Rendered below the sign-in buttons. */
  SignInAccessory?: ComponentType;
  /** Rendered below the last group of Settings. */
  SettingsAccessory?: ComponentType;
  /** Absent unless the build has a DSN for crash reports. */
  reportError?: (error: unknown) => void;
}
