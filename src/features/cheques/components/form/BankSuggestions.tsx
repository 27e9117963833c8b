import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import type { Cheque } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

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
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {banks.map((bank) => (
        <Chip key={bank} label={bank} onPress={() => selectBank(bank)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the card's edges, through its padding.
  scrollView: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
