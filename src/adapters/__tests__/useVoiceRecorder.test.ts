import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';

import { PermissionDeniedError } from '@/shared/services';

import { useVoiceRecorder } from '../useVoiceRecorder';

const mockDeleteFile = jest.fn();

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: mockDeleteFile })) }));

function renderRecorder({ granted = true, metering = 0 } = {}) {
  const nativeRecorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ metering }),
  };
  (useAudioRecorder as jest.Mock).mockReturnValue(nativeRecorder);
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  return { nativeRecorder, recorder: renderHook(useVoiceRecorder).result.current };
}

test('recording starts once the permission is granted', async () => {
  const { recorder, nativeRecorder } = renderRecorder();

  await recorder.startRecording();

  expect(nativeRecorder.record).toHaveBeenCalled();
});

test('a denied permission rejects with PermissionDeniedError', async () => {
  const { recorder } = renderRecorder({ granted: false });

  await expect(recorder.startRecording()).rejects.toThrow(PermissionDeniedError);
});

test('an error of the microphone is passed on', async () => {
  const { recorder, nativeRecorder } = renderRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('In use'));

  await expect(recorder.startRecording()).rejects.toThrow('In use');
});

test('finishing returns the file', async () => {
  const { recorder } = renderRecorder();

  expect(await recorder.finishRecording()).toMatchObject({ uri: 'file:///recording.m4a' });
});

test('finishing releases the microphone', async () => {
  const { recorder } = renderRecorder();
  await recorder.startRecording();

  await recorder.finishRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('discarding deletes the file', async () => {
  const { recorder } = renderRecorder();

  await recorder.discardRecording();

  expect(mockDeleteFile).toHaveBeenCalled();
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [0, 1],
])('%d decibels are an input level of %d', (metering, expected) => {
  expect(renderRecorder({ metering }).recorder.getInputLevel()).toBe(expected);
});
