// Photos, voice notes and uploads, for any feature. It imports no other feature.
export { isContentRefusal, useMediaUri, useUploadMedia } from './api/mediaQueries';
export { CaptureFailureBanner } from './components/CaptureFailureBanner';
export { PhotoFailureBanner } from './components/PhotoFailureBanner';
export { PhotoViewer } from './components/PhotoViewer';
export { PhotoPreview } from './components/PhotoPreview';
export { StoredAudio } from './components/StoredAudio';
export { StoredPhoto } from './components/StoredPhoto';
export { UploadStatus } from './components/UploadStatus';
export { classifyCaptureError, type CaptureFailure } from './hooks/captureFailure';
export { usePhotoPicker, type PhotoPicker } from './hooks/usePhotoPicker';
