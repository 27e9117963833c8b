import { PermissionDeniedError } from '@/shared/services';

/** Why the camera or the microphone gave nothing. */
export type CaptureFailure = 'denied' | 'failed';

export function classifyCaptureError(error: unknown): CaptureFailure {
  return error instanceof PermissionDeniedError ? 'denied' : 'failed';
}
