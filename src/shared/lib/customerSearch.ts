import { extractDigits } from './digits';
import { memoizeByObject } from './memoizeByObject';
import { buildWordKey, createSearchMatcher, normalizeSearchText, rankMatches } from './search';

interface SearchableCustomer {
  readonly name: string;
  readonly phoneE164: string | null;
}

// Customers are immutable, so a name is normalised once and not on every keystroke.
export const getNameKey = memoizeByObject(({ name }: SearchableCustomer) =>
  normalizeSearchText(name),
);
const getWordKey = memoizeByObject(({ name }: SearchableCustomer) => buildWordKey(name));

/** Returns the digits to look for in an E.164 number, or `null` if `query` has a letter. */
export function getPhoneQuery(query: string): string | null {
  // An E.164 number has neither the national prefix 0 nor the international prefix 00.
  return /^\d+$/.test(normalizeSearchText(query)) ? extractDigits(query).replace(/^00?/, '') : null;
}

/** Returns the customers whose name or phone number matches `query`, word starts first. */
export function searchCustomers<Item extends SearchableCustomer>(
  customers: readonly Item[],
  query: string,
): Item[] {
  const matchesName = createSearchMatcher(query);
  const phoneQuery = getPhoneQuery(query);
  const matches = customers.filter(
    (customer) =>
      matchesName(getNameKey(customer)) ||
      (phoneQuery !== null && customer.phoneE164?.includes(phoneQuery)),
  );
  return rankMatches(matches, query, getWordKey);
}
