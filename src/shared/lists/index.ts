export { HistoryProgress } from './HistoryProgress';
export { LedgerLoadStatus } from './LedgerLoadStatus';
export { PagedSectionList } from './PagedSectionList';
export { QueryErrorBanner } from './QueryErrorBanner';
export { useRefreshControl } from './useRefreshControl';
