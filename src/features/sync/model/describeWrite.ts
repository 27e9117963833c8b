import type { TFunction } from 'i18next';

import { ENTRY_APPEARANCES } from '@/features/entries';
import type { MinorUnits } from '@/shared/lib/money';
import type { Write, WriteOfKind } from '@/shared/outbox/model';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

type Translate = TFunction<['sync', 'common']>;

interface WriteDescription {
  label: string;
  icon: IconName;
  tone: Tone;
  amount?: MinorUnits;
}

function getUpdateLabel({ changes }: WriteOfKind<'updateCustomer'>, t: Translate): string {
  if (changes.archived === undefined) return t('kinds.updateCustomer');
  return t(changes.archived ? 'kinds.archiveCustomer' : 'kinds.restoreCustomer');
}

function getUndoLabel({ entry, cheque }: WriteOfKind<'undoEntry'>, t: Translate): string {
  if (!cheque) return t(entry.type === 'debt' ? 'kinds.undoDebt' : 'kinds.undoPayment');
  const key = entry.type === 'cheque_bounce' ? 'kinds.undoBounce' : 'kinds.undoCheque';
  return t(key, { number: cheque.number });
}

export function describeWrite(write: Write, t: Translate): WriteDescription {
  switch (write.kind) {
    case 'createCustomer':
      return { label: t('kinds.createCustomer'), icon: 'person-add-outline', tone: 'neutral' };
    case 'updateCustomer':
      return { label: getUpdateLabel(write, t), icon: 'create-outline', tone: 'neutral' };
    case 'createEntry':
      return {
        ...ENTRY_APPEARANCES[write.type],
        label: t(`common:${write.type}`),
        amount: write.amount,
      };
    case 'undoEntry':
      return {
        ...ENTRY_APPEARANCES.undone,
        label: getUndoLabel(write, t),
        amount: write.entry.amount,
      };
    default: {
      const { number, amount } = write.kind === 'createCheque' ? write : write.cheque;
      const appearance =
        ENTRY_APPEARANCES[write.kind === 'bounceCheque' ? 'bouncedCheque' : 'cheque'];
      return { ...appearance, label: t(`kinds.${write.kind}`, { number }), amount };
    }
  }
}
