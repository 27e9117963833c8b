export { BusinessFields } from './components/BusinessFields';
export { useCurrencyOptions } from './hooks/useCurrencyOptions';
export { useTimeZoneOptions } from './hooks/useTimeZoneOptions';
export { businessSchema } from './model/businessForm';
export { BusinessSetupScreen } from './screens/BusinessSetupScreen';
