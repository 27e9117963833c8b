import { useTranslation } from 'react-i18next';

import type { Draft } from '@/features/drafts';
import { parseAmount } from '@/shared/lib/amountParser';
import { useLedger } from '@/shared/outbox';
import { useBusiness, useWriteGuard } from '@/shared/session';
import { Banner, Button, ButtonRow, ModalSheet } from '@/shared/ui';

import { BalanceChange } from './BalanceChange';
import { DraftSource } from './DraftSource';
import { DuplicateChequeWarning } from './DuplicateChequeWarning';
import { CardField } from './fields/CardField';
import { RejectButton } from './RejectButton';
import { TransactionSummary } from './TransactionSummary';
import { useSendCardEdits } from '../../api/useSendCardEdits';
import type { CardActions } from '../../hooks/useCardActions';
import { useCardForm } from '../../hooks/useCardForm';
import type { CardEdits } from '../../model/cardEdits';
import { findEmptyRequiredField, listCardFields, NEW_CUSTOMER_ID } from '../../model/cardForm';
import { BALANCE_SIGNS, hasOwnAmount, isSettlement } from '../../model/cardTypes';

interface TransactionContentProps {
  draft: Draft;
  actions: CardActions;
  edits: CardEdits;
  onEdit: (edits: CardEdits) => void;
}

export function TransactionContent({ draft, actions, edits, onEdit }: TransactionContentProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { currency, subscriptionStatus } = useBusiness();
  const guardWrite = useWriteGuard();
  const { customersById, pendingCheques } = useLedger();
  const { form, input, requestedFields, isEditing, startEditing, finishEditing } = useCardForm(
    draft,
    edits,
    onEdit,
  );
  const { isChatOutdated } = useSendCardEdits(draft, edits);
  const customer = input.customerId === null ? undefined : customersById.get(input.customerId);
  const cheque = isSettlement(input.type)
    ? pendingCheques.find(
        ({ id, customerId }) => id === input.chequeId && customerId === customer?.id,
      )
    : undefined;
  // The cheque may have been settled, or the customer changed, since the card was made.
  const lacksCheque = isSettlement(input.type) && cheque === undefined;
  const inlineFields = new Set(requestedFields);
  if (lacksCheque) inlineFields.add('chequeId');
  const amount = hasOwnAmount(input.type)
    ? parseAmount(input.amount, currency).amount
    : (cheque?.amount ?? null);
  const balanceChange = input.type && amount !== null ? BALANCE_SIGNS[input.type] * amount : 0;
  // For an id that the ledger lacks, the card would show the message's name and no balance.
  const hasCustomer = customer !== undefined || input.customerId === NEW_CUSTOMER_ID;
  const isIncomplete = !hasCustomer || lacksCheque || findEmptyRequiredField(input) !== undefined;

  return (
    <>
      <TransactionSummary
        input={input}
        customer={customer}
        cheque={cheque}
        amount={amount}
        calculation={edits.amount === undefined ? draft.calculation : null}
      />
      {!isEditing &&
        subscriptionStatus !== 'expired' &&
        [...inlineFields].map((name) => (
          <CardField key={name} isLabelHidden name={name} form={form} draft={draft} />
        ))}
      {hasCustomer && balanceChange !== 0 && (
        <BalanceChange
          customer={customer}
          change={balanceChange}
          isLimited={input.type === 'debt'}
        />
      )}
      {input.type === 'cheque' && (
        <DuplicateChequeWarning draftId={draft.id} bank={input.bank} number={input.number} />
      )}
      {isChatOutdated && <Banner tone="warning" message={t('card.chatOutdated')} />}
      <ButtonRow>
        <RejectButton label={t('card.reject')} actions={actions} />
        <Button
          label={t('common:edit')}
          variant="tinted"
          tone="neutral"
          size="small"
          isDisabled={actions.runningAction !== null}
          onPress={() => guardWrite(startEditing)}
        />
        <Button
          label={t('card.approve')}
          size="small"
          isLoading={actions.runningAction === 'approve'}
          isDisabled={isIncomplete || actions.runningAction === 'reject'}
          onPress={form.handleSubmit(actions.approveCard)}
        />
      </ButtonRow>
      <ModalSheet
        isVisible={isEditing}
        title={t('card.editTitle')}
        onClose={finishEditing}
        footer={<Button label={t('common:done')} onPress={form.handleSubmit(finishEditing)} />}
      >
        <DraftSource draft={draft} />
        {listCardFields(input.type).map((name) => (
          <CardField key={name} name={name} form={form} draft={draft} />
        ))}
      </ModalSheet>
    </>
  );
}
