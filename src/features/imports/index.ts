export { useImportAction } from './hooks/useImportAction';
export { ImportReviewScreen } from './screens/ImportReviewScreen';
export { ImportScreen } from './screens/ImportScreen';
