import { convertToLocalDate } from '@/shared/lib/dates';
import type { DatePickerProps } from '@/shared/services';

interface DateBounds {
  minimumDate?: Date;
  maximumDate?: Date;
}

export function getDateBounds({ minimumDate, maximumDate }: DatePickerProps): DateBounds {
  return {
    minimumDate: minimumDate ? convertToLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalDate(maximumDate) : undefined,
  };
}
