export { SubscriptionBanner } from './components/SubscriptionBanner';
export { SubscriptionRow } from './components/SubscriptionRow';
export { useReceiptRecovery } from './hooks/useReceiptRecovery';
export { PaywallScreen } from './screens/PaywallScreen';
