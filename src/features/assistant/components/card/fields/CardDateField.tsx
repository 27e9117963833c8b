import { useWatch } from 'react-hook-form';

import { getMaxEntryDate } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { Chip, DateField, FormField } from '@/shared/ui';

import type { CardFieldProps } from './types';
import { EDIT_OPTIONS } from '../../../hooks/useCardForm';
import { listChoices } from '../../../model/choices';
import { ChoiceRow } from '../ChoiceRow';

const CHOICE_FIELDS = { occurredOn: 'occurred_on', dueDate: 'due_date' } as const;

interface CardDateFieldProps extends CardFieldProps {
  name: keyof typeof CHOICE_FIELDS;
}

export function CardDateField({ name, form, draft, ...frame }: CardDateFieldProps) {
  const language = useLanguage();
  const today = useToday();
  const selectedDate = useWatch({ control: form.control, name });
  const choices = listChoices(draft, CHOICE_FIELDS[name]);

  return (
    <>
      {choices.length > 0 && (
        <ChoiceRow draft={draft} field={CHOICE_FIELDS[name]}>
          {choices.map(({ value }) => (
            <Chip
              key={value}
              label={formatDate(value, language)}
              isSelected={value === selectedDate}
              onPress={() => form.setValue(name, value, EDIT_OPTIONS)}
            />
          ))}
        </ChoiceRow>
      )}
      <FormField
        control={form.control}
        name={name}
        render={(field) => (
          <DateField
            {...field}
            {...frame}
            placeholder={frame.isLabelHidden ? frame.label : undefined}
            today={today}
            maximumDate={name === 'occurredOn' ? getMaxEntryDate(today) : undefined}
          />
        )}
      />
    </>
  );
}
