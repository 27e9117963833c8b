import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast, useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { parseAmount } from '@/shared/lib/amountParser';
import { formatDate } from '@/shared/lib/dates';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer, usePendingCheques } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import {
  AmountField,
  Banner,
  Button,
  DetailRow,
  Divider,
  FormField,
  Icon,
  Row,
  Sheet,
  Text,
} from '@/shared/ui';

import { ChequeSummary } from '../components/ChequeSummary';
import { BounceReasonField } from '../components/form/BounceReasonField';
import { createBounceFormSchema } from '../model/bounceForm';

export function ChequeBounceScreen({ navigation, route }: StackScreenProps<'ChequeBounce'>) {
  const { cheque } = route.params;
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { createId } = useServices();
  const { currency } = useBusiness();
  const today = useToday();
  const balance = useCustomer(cheque.customerId)?.balance ?? 0;
  const isPending = usePendingCheques().some(({ id }) => id === cheque.id);
  const formatBalance = useFormatBalance();
  const enqueueWithToast = useEnqueueWithToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createBounceFormSchema(currency)),
    defaultValues: { reason: null, feeAmount: '' },
  });
  const feeAmount = parseAmount(useWatch({ control, name: 'feeAmount' }), currency).amount ?? 0;
  const isSettledElsewhere = !formState.isSubmitting && !formState.isSubmitSuccessful && !isPending;

  const submitForm = useSingleFlight(
    handleSubmit((values) =>
      enqueueWithToast(
        { kind: 'bounceCheque', clientId: createId(), cheque, occurredOn: today, ...values },
        t('bounce.done', { number: cheque.number }),
        { onQueued: navigation.goBack },
      ),
    ),
  );

  return (
    <Sheet
      title={t('bounce.title')}
      onClose={navigation.goBack}
      footer={
        <Button
          tone="debt"
          label={t('bounce.action')}
          isDisabled={!isPending}
          onPress={submitForm}
        />
      }
    >
      <ChequeSummary cheque={cheque} />
      {isSettledElsewhere && <Banner tone="error" message={t('notPending')} />}
      {cheque.dueDate > today && (
        <Banner
          tone="warning"
          message={t('notDueYet', { date: formatDate(cheque.dueDate, language) })}
        />
      )}
      <FormField
        control={control}
        name="reason"
        render={({ value, onChange }) => <BounceReasonField value={value} onChange={onChange} />}
      />
      <FormField
        control={control}
        name="feeAmount"
        render={(field) => <AmountField {...field} label={t('bounce.fee')} currency={currency} />}
      />
      <Divider />
      <DetailRow
        label={t('bounce.balance')}
        value={
          <Row isWrapping gap="xxs">
            <Text variant="control" weight="regular" color="textSecondary">
              {formatBalance(balance)}
            </Text>
            <Icon name="arrow-forward" size={16} color="textSecondary" />
            <Text variant="control" weight="bold" color="debt">
              {formatBalance(isPending ? balance + cheque.amount + feeAmount : balance)}
            </Text>
          </Row>
        }
      />
    </Sheet>
  );
}
