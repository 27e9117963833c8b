// The photo of an entry or a cheque. It imports only `media`.
export { usePendingPhotoCounts } from './api/pendingPhotoQueries';
export { PendingPhotoList } from './components/PendingPhotoList';
export { PhotoFieldButton } from './components/PhotoFieldButton';
export { PhotoFieldCard } from './components/PhotoFieldCard';
export { PhotoFieldNotice } from './components/PhotoFieldNotice';
export { PhotoUploader } from './components/PhotoUploader';
export { RecordPhoto } from './components/RecordPhoto';
export { useEnqueueWithPhoto } from './hooks/useEnqueueWithPhoto';
export { usePhotoField, type PhotoField } from './hooks/usePhotoField';
export { deleteOrphanedPhotos } from './photoStorage';
