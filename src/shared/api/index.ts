export { ApiContext, useApi } from './ApiContext';
export {
  createApiClient,
  expectNoContent,
  unwrapRecord,
  unwrapResponse,
  type ApiClient,
} from './client';
export { ApiError, ConnectionError, hasErrorCode } from './errors';
export {
  createQueryClient,
  LEDGER_QUERY_KEY,
  refetchFailedQueries,
  refetchLedgerQueries,
  refetchReplicaQueries,
  removeMemberQueries,
  REPLICA_QUERY_KEY,
} from './queryClient';
export { persistQueries } from './queryPersistence';
export type { ResponseBody, Schemas } from './types';
export { getCachedCapabilities, useCapabilities, useHasCapability } from './useCapabilities';
export { useErrorMessage } from './useErrorMessage';
