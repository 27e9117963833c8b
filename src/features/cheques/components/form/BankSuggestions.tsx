import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { usePendingCheques } from '@/shared/outbox';
import { Chip, ChipScrollView } from '@/shared/ui';

import { useBankSamples } from '../../api/chequeQueries';
import type { ChequeFormInput } from '../../model/chequeForm';
import { rankBanks, suggestBanks } from '../../model/matching';

export function BankSuggestions() {
  const { control, setValue, setFocus } = useFormContext<ChequeFormInput>();
  const [typedText, customerId] = useWatch({ control, name: ['bank', 'customerId'] });
  const pendingCheques = usePendingCheques();
  const samples = useBankSamples(customerId);
  const rankedBanks = useMemo(
    () => rankBanks([...samples, ...pendingCheques], customerId),
    [samples, pendingCheques, customerId],
  );
  const banks = suggestBanks(rankedBanks, typedText);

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
