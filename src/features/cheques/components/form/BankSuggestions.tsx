import { useFormContext, useWatch } from 'react-hook-form';

import type { Cheque } from '@/shared/outbox';
import { Chip, ChipScrollView } from '@/shared/ui';

import { useRecentBanks } from '../../api/chequeQueries';
import type { ChequeFormInput } from '../../model/chequeForm';
import { suggestBanks } from '../../model/matching';

export function BankSuggestions({ knownCheques }: { knownCheques: readonly Cheque[] }) {
  const { control, setValue, setFocus } = useFormContext<ChequeFormInput>();
  const [typedText, customerId] = useWatch({ control, name: ['bank', 'customerId'] });
  const recentBanks = useRecentBanks();
  const banks = suggestBanks({ typedText, customerId, recentBanks, knownCheques });

  function selectBank(bank: string) {
    setValue('bank', bank, { shouldDirty: true, shouldValidate: true });
    setFocus('number');
  }

  if (banks.length === 0) return null;
  return (
    <ChipScrollView>
      {banks.map((bank) => (
        <Chip key={bank} label={bank} onPress={() => selectBank(bank)} />
      ))}
    </ChipScrollView>
  );
}
