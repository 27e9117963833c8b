import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { useMemo } from 'react';

import { PermissionDeniedError, type LocalFile, type VoiceRecorder } from '@/shared/services';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** In decibels relative to full scale. */
const SILENCE_LEVEL = -50;

function createVoiceRecorder(recorder: AudioRecorder): VoiceRecorder {
  async function finishRecording(): Promise<LocalFile | null> {
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    return recorder.uri ? { uri: recorder.uri, mimeType: 'audio/mp4' } : null;
  }

  return {
    async startRecording() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw new PermissionDeniedError('microphone');
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without the options, iOS would record over the previous file, which a retry may need.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },

    finishRecording,

    async discardRecording() {
      const recording = await finishRecording();
      if (recording) new File(recording.uri).delete();
    },

    getInputLevel() {
      const { metering = SILENCE_LEVEL } = recorder.getStatus();
      return Math.min(1, Math.max(0, 1 - metering / SILENCE_LEVEL));
    },
  };
}

export function useVoiceRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createVoiceRecorder(recorder), [recorder]);
}
