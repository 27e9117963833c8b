// Photos, voice notes and the status of uploads, for any feature. It imports no other feature.
export { useMediaUri } from './api/mediaQueries';
export { AttachPhotoCard } from './components/AttachPhotoCard';
export { CaptureFailureBanner } from './components/CaptureFailureBanner';
export { PhotoFailureBanner } from './components/PhotoFailureBanner';
export { PhotoFieldButton } from './components/PhotoFieldButton';
export { PhotoFieldCard } from './components/PhotoFieldCard';
export { PhotoFieldNotice } from './components/PhotoFieldNotice';
export { PhotoMenu } from './components/PhotoMenu';
export { PhotoPreview } from './components/PhotoPreview';
export { PhotoViewer } from './components/PhotoViewer';
export { StoredAudio } from './components/StoredAudio';
export { StoredPhoto } from './components/StoredPhoto';
export { UploadStatus } from './components/UploadStatus';
export { classifyCaptureError, type CaptureFailure } from './hooks/captureFailure';
export { usePhotoField, type PhotoField } from './hooks/usePhotoField';
export { usePhotoMenu } from './hooks/usePhotoMenu';
export { useIsMicrophoneInUse } from './hooks/useIsMicrophoneInUse';
export { usePhotoPicker, type PhotoPicker } from './hooks/usePhotoPicker';
