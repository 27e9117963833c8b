// The photo on the detail of an entry or a cheque. It imports only `media`.
export { PendingPhotoCard } from './components/PendingPhotoCard';
export { RecordPhoto } from './components/RecordPhoto';
