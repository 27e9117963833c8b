export { useEnsureCode } from './api/codeRequests';
export { useAvailableProviders, type Provider } from './api/providerQueries';
export { CodeSheet } from './components/CodeSheet';
export { ContactField } from './components/ContactField';
export { ContactForm } from './components/ContactForm';
export { LanguageControl } from './components/LanguageControl';
export { LegalLinks } from './components/LegalLinks';
export { ProviderButton } from './components/ProviderButton';
export { SignedInAs } from './components/SignedInAs';
export { StepHeading } from './components/StepHeading';
export { CHANNEL_ICONS } from './model/channelIcons';
export {
  contactField,
  formatContact,
  getContactChannel,
  type ContactChannel,
} from './model/contact';
export { CodeEntryScreen } from './screens/CodeEntryScreen';
export { ContactEntryScreen } from './screens/ContactEntryScreen';
export { SignInScreen } from './screens/SignInScreen';
