// The drafts API, for the assistant and for imports.
export {
  useDraft,
  useDraftCache,
  usePendingDraftCount,
  usePendingDrafts,
  type Draft,
} from './api/draftQueries';
export {
  isAlreadySettledError,
  useDraftDecision,
  type DraftApproval,
} from './api/useDraftDecision';
export { CustomerPicker } from './components/CustomerPicker';
export { SubmissionCard } from './components/SubmissionCard';
export { useDraftErrorMessage } from './hooks/useDraftErrorMessage';
export { useDraftSubmissions, type Submission } from './hooks/useDraftSubmissions';
export { useFormatCreationTime } from './hooks/useFormatCreationTime';
export { useSettledEditsCleanup, useStoredEdits, type EditsStore } from './hooks/useStoredEdits';
export { RAW_KIND_ICONS } from './model/rawKindIcons';
