import { Platform } from 'react-native';

import { CalendarDialog } from './CalendarDialog';
import { CalendarSheet } from './CalendarSheet';

export const DatePicker = Platform.OS === 'android' ? CalendarDialog : CalendarSheet;
