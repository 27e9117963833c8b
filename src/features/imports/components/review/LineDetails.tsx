import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SimilarCustomers, useDescribeCustomer } from '@/features/customers';
import { CustomerPicker } from '@/features/drafts';
import { joinDetails } from '@/shared/i18n';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/shared/lib/formFields';
import { formatApiAmount, groupThousands } from '@/shared/lib/money';
import { formatPhone } from '@/shared/lib/phone';
import { useLedger, type Customer } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Chip,
  DateField,
  DetailRow,
  IconButton,
  Row,
  SegmentedControl,
  TextField,
} from '@/shared/ui';

import { ChequeLineFields } from './ChequeLineFields';
import type { LineEdits } from '../../model/reviewEdits';
import type { ReviewLine } from '../../model/reviewLine';

interface LineDetailsProps {
  line: ReviewLine;
  onChange: (changes: LineEdits) => void;
}

export function LineDetails({ line, onChange }: LineDetailsProps) {
  const { t } = useTranslation(['imports', 'assistant', 'common']);
  const today = useToday();
  const { customers } = useLedger();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const describeCustomer = useDescribeCustomer();
  const amount = line.amount ?? 0;

  function getChipLabel(customer: Customer): string {
    const hasNamesake = line.suggestedCustomers.some(
      ({ id, name }) => id !== customer.id && name === customer.name,
    );
    return hasNamesake ? joinDetails([describeCustomer(customer), customer.name]) : customer.name;
  }

  function createCustomer(name: string) {
    onChange({ name, customerId: null });
    setIsPickerOpen(false);
  }

  // The decimal keypad of iOS has no minus sign.
  function changeType(type: 'debt' | 'payment') {
    const signedAmount = type === 'debt' ? Math.abs(amount) : -Math.abs(amount);
    onChange({ amountText: groupThousands(formatApiAmount(signedAmount)) });
  }

  return (
    <View style={styles.details}>
      <TextField
        label={t('common:name')}
        isLabelHidden
        placeholder={t('common:name')}
        value={line.name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={line.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        onChange={(name) => onChange({ name, customerId: undefined })}
      />
      <Row isWrapping>
        {line.suggestedCustomers.map((customer) => (
          <Chip
            key={customer.id}
            label={getChipLabel(customer)}
            isSelected={customer.id === line.customer?.id}
            onPress={() => onChange({ customerId: customer.id })}
          />
        ))}
        <Chip
          label={t('assistant:customer.create')}
          icon="person-add-outline"
          isSelected={!line.customer && line.error !== 'customer_required'}
          onPress={() => onChange({ customerId: null })}
        />
        {customers.length > 0 && (
          <IconButton
            icon="search-outline"
            variant="tinted"
            accessibilityLabel={t('line.chooseCustomer')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      {!line.customer && (
        <SimilarCustomers
          name={line.name}
          phoneE164={line.source.phoneE164}
          onSelect={({ id }) => onChange({ customerId: id })}
        />
      )}
      {line.cheque && <ChequeLineFields cheque={line.cheque} onChange={onChange} />}
      {amount !== 0 && !line.cheque && (
        <SegmentedControl
          accessibilityLabel={t('line.type')}
          options={[
            { value: 'debt', label: t('common:debt'), tone: 'debt' },
            { value: 'payment', label: t('common:payment'), tone: 'payment' },
          ]}
          value={amount > 0 ? 'debt' : 'payment'}
          onChange={changeType}
        />
      )}
      {(line.occurredOn || line.source.reviewReason === 'date_unreadable') && (
        <DateField
          label={t('common:date')}
          isLabelHidden
          value={line.occurredOn}
          today={today}
          maximumDate={today}
          onChange={(occurredOn) => onChange({ occurredOn })}
        />
      )}
      {(line.source.note !== null || line.source.kind !== 'balance') && (
        <TextField
          label={t('common:note')}
          isLabelHidden
          placeholder={t('common:note')}
          hint={t('common:noteVisibility')}
          value={line.note}
          maxLength={MAX_NOTE_LENGTH}
          onChange={(note) => onChange({ note })}
        />
      )}
      {!line.customer && line.source.phoneE164 && (
        <DetailRow label={t('common:phone')} value={formatPhone(line.source.phoneE164)} />
      )}
      {isPickerOpen && (
        <CustomerPicker
          selectedId={line.customer?.id ?? null}
          onSelect={(customerId) => onChange({ customerId })}
          onCreate={createCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
