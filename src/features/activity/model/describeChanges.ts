import type { Schemas } from '@/shared/api';
import { i18n, type Language } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { formatMoney, parseApiAmount } from '@/shared/lib/money';
import { formatPhone } from '@/shared/lib/phone';

type FieldChange = Schemas['FieldChange'];

interface FormatContext {
  currency: string;
  language: Language;
}

const AMOUNT_FIELDS = ['amount', 'limitAmount'];
const DATE_FIELDS = ['occurredOn', 'dueDate', 'promisedPaymentDate'];

/** For a field whose values are codes: the key under which they are translated. */
const VALUE_KEYS: Partial<Record<string, string>> = {
  type: 'activity:types',
  category: 'entries:categories',
  paymentMethod: 'entries:paymentMethods',
  status: 'common:chequeStatuses',
  language: 'common:languages',
  tone: 'common:tones',
  limitMode: 'writes:limitModes',
  termStart: 'writes:termStarts',
  backupFrequency: 'backups:frequencies',
};

/** The log can hold fields and codes that this version does not know. They are shown as they are. */
function translateCode(code: string, ...keyPrefixes: string[]): string {
  return i18n.t(
    keyPrefixes.map((prefix) => `${prefix}.${code}`),
    { defaultValue: code },
  );
}

function formatValue(
  field: string,
  value: FieldChange['newValue'],
  { currency, language }: FormatContext,
): string {
  if (value === null || value === '') return i18n.t('writes:none');
  if (typeof value === 'boolean') return i18n.t(value ? 'writes:on' : 'writes:off');
  const text = String(value);
  if (AMOUNT_FIELDS.includes(field)) return formatMoney(parseApiAmount(text), currency, language);
  if (DATE_FIELDS.includes(field)) return formatDate(text, language);
  if (field === 'phoneE164') return formatPhone(text);
  if (field === 'category' && text === 'opening') return i18n.t('entries:categories.opening_debt');
  const keyPrefix = VALUE_KEYS[field];
  return keyPrefix ? translateCode(text, keyPrefix) : text;
}

function formatFieldName(field: string): string {
  return translateCode(field, 'writes:customerFields', 'activity:fields');
}

/**
 * Returns a line for each of `changes`, then one that names the other `changedFields`. Values are
 * missing from rows that version 0.1.0 logged, and from the backup email for a recorder.
 */
export function describeChanges(
  { changes = [], changedFields = [] }: Schemas['ActivityParameters'],
  context: FormatContext,
): string[] {
  const lines = changes.map(({ field, oldValue, newValue }) =>
    i18n.t('activity:change', {
      field: formatFieldName(field),
      oldValue: formatValue(field, oldValue, context),
      newValue: formatValue(field, newValue, context),
    }),
  );
  const otherNames = changedFields
    .filter((name) => !changes.some(({ field }) => field === name))
    .map(formatFieldName)
    .join(i18n.t('activity:fieldSeparator'));
  return otherNames ? [...lines, otherNames] : lines;
}
