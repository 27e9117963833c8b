import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useErrorMessage } from '@/shared/api';
import { getBusinessCountry } from '@/shared/lib/phone';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer, useEnqueue, useRefusedWrite } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import { useDiscardGuard } from '@/shared/ui';

import {
  convertToFormInput,
  createCustomerSchema,
  createDefaultFields,
  type CustomerFormOutput,
} from '../model/customerForm';
import { buildCreationWrites, buildUpdateWrites, getWrittenFields } from '../model/customerWrites';

export function useCustomerForm({ navigation, route }: StackScreenProps<'CustomerForm'>) {
  const { customerId, initialName = '', refusedClientId } = route.params;
  const { createId } = useServices();
  const { currency, language, timezone } = useBusiness();
  const today = useToday();
  const enqueue = useEnqueue();
  const getErrorMessage = useErrorMessage();
  const refusedWrite = useRefusedWrite(refusedClientId);

  // Kept from the first render. Against the live customer, a field that another member changes
  // while this form is open would count as edited here, and be changed back.
  const [originalCustomer] = useState(useCustomer(customerId));
  const [clientId] = useState(() => refusedClientId ?? createId());
  const [openingDebtId] = useState(createId);
  const [defaultValues] = useState(() => {
    const country = getBusinessCountry(timezone);
    const fields = originalCustomer ?? createDefaultFields(initialName, language, country);
    return convertToFormInput({ ...fields, ...getWrittenFields(refusedWrite) }, country, today);
  });
  const form = useForm({
    resolver: zodResolver(createCustomerSchema(currency, today)),
    defaultValues,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  async function saveCustomer(values: CustomerFormOutput) {
    const writes = originalCustomer
      ? buildUpdateWrites(values, originalCustomer, clientId)
      : buildCreationWrites(values, { clientId, openingDebtId });
    try {
      await enqueue(...writes);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    disableDiscardGuard();
    if (originalCustomer || refusedClientId) {
      navigation.goBack();
    } else {
      navigation.replace('CustomerDetail', { customerId: clientId });
    }
  }

  return {
    form,
    clientId,
    isCustomerMissing: customerId !== undefined && !originalCustomer,
    submitForm: useSingleFlight(form.handleSubmit(saveCustomer)),
  };
}
