import { normalizeSearchText } from '@/shared/lib/search';
import type { Cheque } from '@/shared/outbox/model';

export type ChequeIdentity = Pick<Cheque, 'bank' | 'number'>;

const GENERIC_WORDS = new Set([
  'bank',
  'the',
  'of',
  'بنك',
  'البنك',
  'مصرف',
  'المصرف',
  'בנק',
  'הבנק',
]);
const SCRIPTS = [/[a-z]/, /[\u0621-\u064a]/, /[\u05d0-\u05ea]/];

function buildNumberKey(number: string): string {
  return normalizeSearchText(number).replace(/^0+/, '');
}

function buildBankKey(name: string): string {
  const words = name.split(/[\s-]+/).map(normalizeSearchText);
  return words.filter((word) => !GENERIC_WORDS.has(word)).join('');
}

function findScript(key: string): RegExp | undefined {
  return SCRIPTS.find((script) => script.test(key));
}

/**
 * Whether one name contains the other. Names in different scripts can be of one bank too. See
 * fixtures/bank-examples.json.
 */
export function isSameBank(firstName: string, secondName: string): boolean {
  const firstKey = buildBankKey(firstName);
  const secondKey = buildBankKey(secondName);
  if (findScript(firstKey) !== findScript(secondKey)) return true;
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Returns the candidates that have the bank and the number of `cheque`, however they are written. */
export function findDuplicates<Candidate extends ChequeIdentity>(
  candidates: readonly Candidate[],
  cheque: ChequeIdentity,
): Candidate[] {
  const numberKey = buildNumberKey(cheque.number);
  return candidates.filter(
    ({ bank, number }) => buildNumberKey(number) === numberKey && isSameBank(bank, cheque.bank),
  );
}
