export { InsightsButton } from './components/InsightsButton';
export { AgeingBucketScreen } from './screens/AgeingBucketScreen';
export { InsightsScreen } from './screens/InsightsScreen';
export { PeriodReportScreen } from './screens/PeriodReportScreen';
