export { AssistantScreen } from './screens/AssistantScreen';
export { WhatsAppLinkScreen } from './screens/WhatsAppLinkScreen';
