// What every feature that chooses or creates a customer shares.
export { CustomerSelect } from './components/CustomerSelect';
export { MergeOffer } from './components/MergeOffer';
export { SimilarCustomers } from './components/SimilarCustomers';
export { useCustomerOptions } from './hooks/useCustomerOptions';
export { useDescribeCustomer } from './hooks/useDescribeCustomer';
export { useFormatIdentity } from './hooks/useFormatIdentity';
export { useMergeOffer } from './hooks/useMergeOffer';
export { findNamesakeIds } from './model/namesakes';
export { findSimilarCustomers } from './model/similarCustomers';
export { MergeCustomersScreen } from './screens/MergeCustomersScreen';
