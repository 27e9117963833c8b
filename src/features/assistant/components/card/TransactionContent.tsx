import { useTranslation } from 'react-i18next';

import type { Draft } from '@/features/drafts';
import { parseAmount } from '@/shared/lib/amountParser';
import { useLedger } from '@/shared/outbox';
import { useBusiness, useWriteGuard } from '@/shared/session';
import { Button, ButtonRow, ModalSheet } from '@/shared/ui';

import { BalanceChange } from './BalanceChange';
import { CardField } from './CardField';
import { DraftSource } from './DraftSource';
import { DuplicateChequeWarning } from './DuplicateChequeWarning';
import { RejectButton } from './RejectButton';
import { TransactionSummary } from './TransactionSummary';
import type { CardActions } from '../../hooks/useCardActions';
import { useCardForm } from '../../hooks/useCardForm';
import type { CardEdits } from '../../model/cardEdits';
import { findEmptyRequiredField, listCardFields, NEW_CUSTOMER_ID } from '../../model/cardForm';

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
  const { customersById } = useLedger();
  const { form, input, requestedFields, isEditing, startEditing, finishEditing } = useCardForm(
    draft,
    edits,
    onEdit,
  );
  const customer = input.customerId === null ? undefined : customersById.get(input.customerId);
  const { amount } = parseAmount(input.amount, currency);
  // For an id that the ledger lacks, the card would show the message's name and no balance.
  const hasCustomer = customer !== undefined || input.customerId === NEW_CUSTOMER_ID;
  const isIncomplete = !hasCustomer || findEmptyRequiredField(input) !== undefined;

  return (
    <>
      <TransactionSummary input={input} customer={customer} amount={amount} />
      {!isEditing &&
        subscriptionStatus !== 'expired' &&
        requestedFields.map((name) => (
          <CardField key={name} isLabelHidden name={name} form={form} draft={draft} />
        ))}
      {hasCustomer && input.type && amount !== null && (
        <BalanceChange customer={customer} change={input.type === 'debt' ? amount : -amount} />
      )}
      {input.type === 'cheque' && (
        <DuplicateChequeWarning draftId={draft.id} bank={input.bank} number={input.number} />
      )}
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
