import { getNameKey } from '@/shared/lib/customerSearch';
import { createSearchMatcher, normalizeSearchText } from '@/shared/lib/search';
import { getChequeSearchKey, type Cheque, type Customer } from '@/shared/outbox/model';

export type BankSample = Pick<Cheque, 'bank' | 'customerId'>;

const MAX_SUGGESTION_COUNT = 6;

/** Cheques are immutable, so each is normalised once and not on every keystroke. */
const searchKeysByCheque = new WeakMap<Cheque, string>();

function getCachedSearchKey(cheque: Cheque): string {
  const searchKey = searchKeysByCheque.get(cheque) ?? getChequeSearchKey(cheque);
  searchKeysByCheque.set(cheque, searchKey);
  return searchKey;
}

/** Returns the cheques that have each word of `query` in their text or their customer's name. */
export function searchCheques(
  cheques: readonly Cheque[],
  customersById: ReadonlyMap<string, Customer>,
  query: string,
): readonly Cheque[] {
  if (query === '') return cheques;
  const isMatch = createSearchMatcher(query);
  return cheques.filter((cheque) => {
    const customer = customersById.get(cheque.customerId);
    return isMatch(`${customer ? getNameKey(customer) : ''} ${getCachedSearchKey(cheque)}`);
  });
}

/** Returns each bank of `cheques` once: the customer's own first, then the most used. */
export function rankBanks(cheques: readonly BankSample[], customerId: string): string[] {
  const usesByKey = new Map<string, { bank: string; customerCount: number; totalCount: number }>();
  for (const cheque of cheques) {
    const key = normalizeSearchText(cheque.bank);
    const uses = usesByKey.get(key) ?? { bank: cheque.bank, customerCount: 0, totalCount: 0 };
    uses.customerCount += Number(cheque.customerId === customerId);
    uses.totalCount += 1;
    usesByKey.set(key, uses);
  }
  return [...usesByKey.values()]
    .sort(
      (first, second) =>
        second.customerCount - first.customerCount || second.totalCount - first.totalCount,
    )
    .map(({ bank }) => bank);
}

/** Returns the first `banks` that complete `typedText`. */
export function suggestBanks(banks: readonly string[], typedText: string): string[] {
  const isMatch = createSearchMatcher(typedText);
  return banks
    .filter((bank) => bank !== typedText.trim() && isMatch(normalizeSearchText(bank)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
