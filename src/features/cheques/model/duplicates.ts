import { normalizeSearchText } from '@/shared/lib/search';
import { getChequeNumberKey, type Cheque } from '@/shared/outbox/model';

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
  const numberKey = getChequeNumberKey(cheque.number);
  return candidates.filter(
    ({ bank, number }) => getChequeNumberKey(number) === numberKey && isSameBank(bank, cheque.bank),
  );
}

function isCountedAsPaid({ isCancelled, status }: Cheque): boolean {
  return !isCancelled && status !== 'bounced';
}

/** Returns the duplicates that count as paid together with `cheque`. */
export function findDoubleCounted(candidates: readonly Cheque[], cheque: Cheque): Cheque[] {
  if (!isCountedAsPaid(cheque)) return [];
  const others = candidates.filter((other) => other.id !== cheque.id && isCountedAsPaid(other));
  return findDuplicates(others, cheque);
}

/** Returns each of `cheques` that counts as paid together with a duplicate among them. */
export function listDoubleCounted(cheques: readonly Cheque[]): Cheque[] {
  const chequesByNumber = new Map<string, Cheque[]>();
  for (const cheque of cheques) {
    const numberKey = getChequeNumberKey(cheque.number);
    chequesByNumber.set(numberKey, [...(chequesByNumber.get(numberKey) ?? []), cheque]);
  }
  return [...chequesByNumber.values()].flatMap((group) =>
    group.filter((cheque) => findDoubleCounted(group, cheque).length > 0),
  );
}
