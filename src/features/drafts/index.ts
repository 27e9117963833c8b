// The drafts API, for the assistant and for imports.
export { useDraft, usePendingDraftCount, usePendingDrafts, type Draft } from './api/draftQueries';
export {
  isAlreadySettledError,
  useDraftDecision,
  type DraftApproval,
} from './api/useDraftDecision';
export { CustomerPicker } from './components/CustomerPicker';
export { SubmissionCard } from './components/SubmissionCard';
export { useDraftErrorMessage } from './hooks/useDraftErrorMessage';
export { useDraftSubmissions } from './hooks/useDraftSubmissions';
export { useFormatCreationTime } from './hooks/useFormatCreationTime';
export { useSettledEditsCleanup, useStoredEdits, type EditsCache } from './hooks/useStoredEdits';
export { storedSubmissionSchema, type DraftContent } from './model/draftContent';
export { RAW_KIND_ICONS } from './model/rawKindIcons';
