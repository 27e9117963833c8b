import {
  PermissionDeniedError,
  type Camera,
  type MediaFiles,
  type VoiceRecorder,
} from '@/shared/services';

import { chooseFile } from './chooseFile';

/** To deny them, run `localStorage['preview.deniedPermissions'] = 'camera microphone'`. */
function requirePermission(permission: string): void {
  if (localStorage.getItem('preview.deniedPermissions')?.includes(permission)) {
    throw new PermissionDeniedError(permission);
  }
}

export const camera: Camera = {
  async takePhoto() {
    requirePermission('camera');
    return chooseFile('image/*');
  },
  pickPhoto: () => chooseFile('image/*'),
  getPendingPhoto: async () => null,
};

/** Sending the recording asks for an audio file to send in its place. */
export const voiceRecorder: VoiceRecorder = {
  startRecording: async () => requirePermission('microphone'),
  finishRecording: () => chooseFile('audio/*'),
  discardRecording: async () => undefined,
  getInputLevel: Math.random,
};

export const mediaFiles: MediaFiles = {
  async uploadFile(request, file, { signal, onProgress }) {
    const body = new FormData();
    body.append('file', await (await fetch(file.uri)).blob());
    return new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      xhr.open('POST', request.url);
      xhr.setRequestHeader('Authorization', request.headers.get('Authorization') ?? '');
      xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
      xhr.onerror = reject;
      xhr.onabort = reject;
      signal.addEventListener('abort', () => xhr.abort());
      xhr.send(body);
    });
  },
  cacheFile: (_name, content) => URL.createObjectURL(new Blob([content])),
};
