export { ContactField } from './components/ContactField';
export { LanguageControl } from './components/LanguageControl';
export { LegalLinks } from './components/LegalLinks';
export { SignedInAs } from './components/SignedInAs';
export { StepHeading } from './components/StepHeading';
export {
  contactField,
  formatContact,
  getContactChannel,
  type ContactChannel,
} from './model/contact';
export { CodeEntryScreen } from './screens/CodeEntryScreen';
export { ContactEntryScreen } from './screens/ContactEntryScreen';
export { SignInScreen } from './screens/SignInScreen';
