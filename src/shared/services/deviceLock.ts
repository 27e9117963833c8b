/** `unavailable` means that the phone has neither a passcode nor biometrics. */
export type AuthenticationResult = 'authenticated' | 'refused' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. It never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Keeps the app's content out of the system's app-switcher preview, and so out of screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
