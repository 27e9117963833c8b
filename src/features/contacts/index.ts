export { ContactPickerButton } from './components/ContactPickerButton';
export type { PickedContact } from './hooks/useContactPicker';
