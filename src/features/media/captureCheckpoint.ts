import type { NavigationState } from '@react-navigation/native';
import { z } from 'zod';
import { create } from 'zustand';

import type { LocalFile } from '@/shared/services';
import type { RecordFormat } from '@/shared/storage';

const checkpointSchema = z.object({
  savedAtMs: z.number(),
  navigationState: z.custom<NavigationState>(Boolean),
  /** The route that asked for the photo. */
  routeKey: z.string(),
  formValues: z.record(z.string(), z.unknown()).optional(),
});

/** Stored while the camera or the gallery is open, since Android may destroy the app meanwhile. */
export type CaptureCheckpoint = z.infer<typeof checkpointSchema>;

export const CHECKPOINT_FORMAT: RecordFormat<CaptureCheckpoint> = {
  version: 1,
  schema: checkpointSchema,
};

export function getCheckpointKey(memberKeyPrefix: string): string {
  return `${memberKeyPrefix}cache/captureCheckpoint`;
}

/** Holds an interrupted capture until its screen has been opened again. */
export const useRecoveredCapture = create<{
  capture: (CaptureCheckpoint & { photo: LocalFile | null }) | null;
}>(() => ({ capture: null }));
