import { useTranslation } from 'react-i18next';

import { ENTRY_APPEARANCES } from '@/features/entries';
import { Button, ButtonRow, ScreenFooter } from '@/shared/ui';

import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';
import { ENTRY_TYPES } from '../../model/entryForm';

export function AddEntryFooter({ customerId }: { customerId: string }) {
  const { t } = useTranslation('ledger');
  const { openQuickEntry } = useLedgerNavigation();

  return (
    <ScreenFooter followsKeyboard={false}>
      <ButtonRow>
        {ENTRY_TYPES.map((type) => (
          <Button
            key={type}
            {...ENTRY_APPEARANCES[type]}
            label={t(`addEntry.${type}`)}
            onPress={() => openQuickEntry(customerId, type)}
          />
        ))}
      </ButtonRow>
    </ScreenFooter>
  );
}
