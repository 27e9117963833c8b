export * from './model';
export * from './uploadHooks';
export { openUploadQueue, type UploadDependencies, type UploadQueue } from './uploadQueue';
export { TRANSFER_TIMEOUT_MS } from './uploadSender';
export {
  deleteOrphanedFiles,
  readUploadRecords,
  UPLOADS_SEGMENT,
  type UploadRecord,
} from './uploadStorage';
export { useEnqueueWithPhoto } from './useEnqueueWithPhoto';
