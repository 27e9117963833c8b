export {
  APPEARANCES,
  restorePreferences,
  updatePreferences,
  usePreferences,
  type Appearance,
} from './preferencesStore';
