import { memoizeByObject } from '@/shared/lib/memoizeByObject';
import { buildBareKey, listSearchWords, normalizeSearchText } from '@/shared/lib/search';

export interface CustomerIdentity {
  readonly name: string;
  readonly phoneE164?: string | null;
}

/** From the strongest evidence of a duplicate to the weakest. */
const SIMILARITIES = ['samePhone', 'sameName', 'similarName', 'partialName'] as const;
type Similarity = (typeof SIMILARITIES)[number];

export interface SimilarCustomer<Item> {
  customer: Item;
  similarity: Similarity;
}

/** One changed letter makes a shorter word into another name: Sam and Pam. */
const MIN_MISSPELLED_LENGTH = 4;

export const getBareKey = memoizeByObject(({ name }: CustomerIdentity) => buildBareKey(name));

const analyzeName = memoizeByObject((customer: CustomerIdentity) => ({
  words: listSearchWords(customer.name),
  key: normalizeSearchText(customer.name),
  bareKey: getBareKey(customer),
}));

/** Whether inserting, deleting or replacing one letter, or swapping two, makes the words equal. */
function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const haveEqualRest = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isSwapped = first[index] === second[index + 1] && first[index + 1] === second[index];

  return (
    haveEqualRest(1, 0) ||
    haveEqualRest(0, 1) ||
    haveEqualRest(1, 1) ||
    (isSwapped && haveEqualRest(2, 2))
  );
}

function isSimilarWord(first: string, second: string): boolean {
  if (first === second) return true;
  const hasMinLength = Math.max(first.length, second.length) >= MIN_MISSPELLED_LENGTH;
  return hasMinLength && isOneEditApart(first, second) && !/\d/.test(first + second);
}

function compareNames(first: CustomerIdentity, second: CustomerIdentity): Similarity | null {
  const [firstName, secondName] = [analyzeName(first), analyzeName(second)];
  if (firstName.bareKey === '' || secondName.bareKey === '') return null;
  if (firstName.key === secondName.key || firstName.bareKey === secondName.bareKey)
    return 'sameName';

  const containsWords = (words: string[], parts: string[]) =>
    parts.every((part) => words.some((word) => isSimilarWord(word, part)));
  const containsFirst = containsWords(secondName.words, firstName.words);
  const containsSecond = containsWords(firstName.words, secondName.words);
  if (containsFirst && containsSecond) return 'similarName';
  return containsFirst || containsSecond ? 'partialName' : null;
}

/** Returns the customers who may be the person that `identity` describes, the likeliest first. */
export function findSimilarCustomers<Item extends CustomerIdentity>(
  customers: readonly Item[],
  identity: CustomerIdentity,
): SimilarCustomer<Item>[] {
  const matches = customers.flatMap((customer): SimilarCustomer<Item>[] => {
    const hasSamePhone = Boolean(identity.phoneE164) && customer.phoneE164 === identity.phoneE164;
    const similarity = hasSamePhone ? 'samePhone' : compareNames(identity, customer);
    return similarity ? [{ customer, similarity }] : [];
  });
  return SIMILARITIES.flatMap((similarity) =>
    matches.filter((match) => match.similarity === similarity),
  );
}
