// The drafts API, for the assistant and for imports. It imports only the media feature.
export { useDraft, usePendingDraftCount, usePendingDrafts, type Draft } from './api/draftQueries';
export {
  isAlreadySettledError,
  useDraftDecision,
  type DraftApproval,
} from './api/useDraftDecision';
export { CustomerPicker } from './components/CustomerPicker';
export { SubmissionCard } from './components/SubmissionCard';
export { useDraftErrorMessage } from './hooks/useDraftErrorMessage';
export { useDraftSubmissions, type DraftContent } from './hooks/useDraftSubmissions';
export { RAW_KIND_ICONS } from './model/rawKindIcons';
