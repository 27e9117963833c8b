import { useDuplicateWarning } from '@/features/cheques';
import { Banner } from '@/shared/ui';

interface DuplicateChequeWarningProps {
  draftId: string;
  bank: string;
  number: string;
}

export function DuplicateChequeWarning({ draftId, bank, number }: DuplicateChequeWarningProps) {
  const warning = useDuplicateWarning({ bank, number, clientId: draftId });

  return warning ? <Banner tone="warning" message={warning} /> : null;
}
