export { useCurrencyOptions } from './hooks/useCurrencyOptions';
export { useTimeZoneOptions } from './hooks/useTimeZoneOptions';
export { BusinessSetupScreen } from './screens/BusinessSetupScreen';
