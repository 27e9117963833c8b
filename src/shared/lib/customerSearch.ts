import { extractDigits } from './digits';
import { createSearchMatcher, normalizeSearchText } from './search';

interface SearchableCustomer {
  readonly name: string;
  readonly phoneE164: string | null;
}

/** Customers are immutable, so a name is normalised once and not on every keystroke. */
const nameKeys = new WeakMap<SearchableCustomer, string>();

export function getNameKey(customer: SearchableCustomer): string {
  let nameKey = nameKeys.get(customer);
  if (nameKey === undefined) {
    nameKey = normalizeSearchText(customer.name);
    nameKeys.set(customer, nameKey);
  }
  return nameKey;
}

/** Returns a test for whether a customer's name or phone number matches `query`. */
export function createCustomerMatcher(query: string): (customer: SearchableCustomer) => boolean {
  const matchesName = createSearchMatcher(query);
  const isPhoneQuery = /^\d+$/.test(normalizeSearchText(query));
  // An E.164 number has neither the national prefix 0 nor the international prefix 00.
  const phoneDigits = extractDigits(query).replace(/^00?/, '');

  return (customer) =>
    matchesName(getNameKey(customer)) ||
    (isPhoneQuery && customer.phoneE164 !== null && customer.phoneE164.includes(phoneDigits));
}
