import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';

import { classifyCaptureError, useIsMicrophoneInUse, type CaptureFailure } from '@/features/media';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices, type LocalFile } from '@/shared/services';

export function useVoiceNote(onRecorded: (recording: LocalFile) => void) {
  const { useVoiceRecorder } = useServices();
  const recorder = useVoiceRecorder();
  const [isRecording, setIsRecording] = useState(false);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  useEffect(() => {
    useIsMicrophoneInUse.setState(isRecording);
    return () => useIsMicrophoneInUse.setState(false);
  }, [isRecording]);

  const runCommand = useSingleFlight(async (command: () => Promise<void>) => {
    setFailure(null);
    setIsRecording(false);
    await command().catch((error) => setFailure(classifyCaptureError(error)));
  });

  async function startRecording() {
    void Haptics.impactAsync();
    await recorder.startRecording();
    setIsRecording(true);
  }

  async function sendRecording() {
    const recording = await recorder.finishRecording();
    if (recording) onRecorded(recording);
  }

  return {
    isRecording,
    failure,
    getInputLevel: recorder.getInputLevel,
    startRecording: () => void runCommand(startRecording),
    sendRecording: () => void runCommand(sendRecording),
    discardRecording: () => void runCommand(recorder.discardRecording),
    dismissFailure: () => setFailure(null),
  };
}
