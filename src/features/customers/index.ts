// What every feature that chooses or creates a customer shares.
export { SimilarCustomers } from './components/SimilarCustomers';
export { useCustomerOptions } from './hooks/useCustomerOptions';
export { useDescribeCustomer } from './hooks/useDescribeCustomer';
export { useFormatIdentity } from './hooks/useFormatIdentity';
export { findNamesakeIds } from './model/namesakes';
export { findSimilarCustomers } from './model/similarCustomers';
