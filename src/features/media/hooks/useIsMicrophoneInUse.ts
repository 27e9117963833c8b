import { create } from 'zustand';

/** Nothing plays while it is true: playback stops a recording on iOS, and is recorded on Android. */
export const useIsMicrophoneInUse = create<boolean>(() => false);
