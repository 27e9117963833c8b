/** A file on this device. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** The user has denied the permission, now or earlier. */
export class PermissionDeniedError extends Error {
  override name = 'PermissionDeniedError';

  constructor(permission: string) {
    super(`permission=${permission} was denied`);
  }
}

/** Each function resolves to a photo that is ready to upload, or to null if the user cancels. */
export interface Camera {
  /** Can reject with `PermissionDeniedError`. */
  takePhoto(): Promise<LocalFile | null>;
  /** Opens the system's gallery picker, which needs no permission. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Returns the photo that was taken or picked while Android had destroyed the app, once. */
  getPendingPhoto(): Promise<LocalFile | null>;
}

export interface VoiceRecorder {
  /** Can reject with `PermissionDeniedError`. */
  startRecording(): Promise<void>;
  finishRecording(): Promise<LocalFile | null>;
  discardRecording(): Promise<void>;
  /** Returns the current loudness, from 0 to 1. */
  getInputLevel(): number;
}

interface UploadOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface MediaFiles {
  /** Posts `file` as the multipart field `file`, with the URL and authorization of `request`. */
  uploadFile(request: Request, file: LocalFile, options: UploadOptions): Promise<Response>;
  /** Returns a URI of `content` that is valid until the app restarts. */
  cacheFile(name: string, content: ArrayBuffer): string;
}
