import { getNameKey } from '@/shared/lib/customerSearch';
import { createSearchMatcher, normalizeSearchText } from '@/shared/lib/search';
import type { Cheque, Customer } from '@/shared/outbox/model';

import type { ChequeIdentity } from './duplicates';

const MAX_SUGGESTION_COUNT = 6;

/** Cheques are immutable, so each is normalised once and not on every keystroke. */
const keysByCheque = new WeakMap<ChequeIdentity, ChequeIdentity>();

function getKeys(cheque: ChequeIdentity): ChequeIdentity {
  let keys = keysByCheque.get(cheque);
  if (!keys) {
    keys = { bank: normalizeSearchText(cheque.bank), number: normalizeSearchText(cheque.number) };
    keysByCheque.set(cheque, keys);
  }
  return keys;
}

/** Returns the cheques that have each word of `query` in the customer's name, bank or number. */
export function searchCheques<Item extends Cheque>(
  cheques: readonly Item[],
  customersById: ReadonlyMap<string, Customer>,
  query: string,
): readonly Item[] {
  if (query === '') return cheques;
  const isMatch = createSearchMatcher(query);
  return cheques.filter((cheque) => {
    const customer = customersById.get(cheque.customerId);
    const { bank, number } = getKeys(cheque);
    return isMatch(`${customer ? getNameKey(customer) : ''} ${bank} ${number}`);
  });
}

interface SuggestionInput {
  typedText: string;
  customerId: string;
  /** The server's list, most used first. */
  recentBanks: readonly string[];
  knownCheques: readonly Cheque[];
}

/** Returns banks that complete `typedText`, starting with those of the customer's own cheques. */
export function suggestBanks(input: SuggestionInput): string[] {
  const { typedText, customerId, recentBanks, knownCheques } = input;
  const customerCheques = knownCheques.filter((cheque) => cheque.customerId === customerId);
  const spellings = new Set([
    ...customerCheques.map((cheque) => cheque.bank),
    ...recentBanks,
    ...knownCheques.map((cheque) => cheque.bank),
  ]);
  const isMatch = createSearchMatcher(typedText);
  const banksByKey = new Map<string, string>();
  for (const bank of spellings) {
    const key = normalizeSearchText(bank);
    if (isMatch(key) && !banksByKey.has(key)) banksByKey.set(key, bank);
  }
  return [...banksByKey.values()]
    .filter((bank) => bank !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
