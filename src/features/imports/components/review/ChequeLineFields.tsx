import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/shared/lib/formFields';
import { useToday } from '@/shared/session';
import { DateField, TextField } from '@/shared/ui';

import type { LineEdits } from '../../model/reviewEdits';
import type { ChequeDetails } from '../../model/reviewLine';

const MAX_CHEQUE_NUMBER_LENGTH = 40;

interface ChequeLineFieldsProps {
  cheque: ChequeDetails;
  onChange: (changes: LineEdits) => void;
}

export function ChequeLineFields({ cheque, onChange }: ChequeLineFieldsProps) {
  const { t } = useTranslation('common');
  const today = useToday();

  return (
    <>
      <TextField
        label={t('bank')}
        value={cheque.bank}
        maxLength={MAX_NAME_LENGTH}
        onChange={(bank) => onChange({ bank })}
      />
      <TextField
        label={t('chequeNumber')}
        value={cheque.chequeNumber}
        maxLength={MAX_CHEQUE_NUMBER_LENGTH}
        inputMode="numeric"
        onChange={(chequeNumber) => onChange({ chequeNumber })}
      />
      <DateField
        label={t('dueDate')}
        value={cheque.dueDate}
        today={today}
        onChange={(dueDate) => onChange({ dueDate })}
      />
    </>
  );
}
