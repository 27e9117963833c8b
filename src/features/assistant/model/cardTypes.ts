import type { Draft } from '@/features/drafts';
import { CATEGORY_RULES } from '@/shared/lib/entryCategories';

/** The types that record an amount. */
export const ENTRY_CARD_TYPES = ['debt', 'payment', 'cheque'] as const;
export const CARD_TYPES = [
  ...ENTRY_CARD_TYPES,
  'cheque_clear',
  'cheque_bounce',
  'promise',
] as const;

/** The categories of a payment that a message can name. */
export const ADJUSTMENTS = ['return', 'discount'] as const;

export type CardType = (typeof CARD_TYPES)[number];

export const BALANCE_SIGNS: Record<CardType, number> = {
  debt: CATEGORY_RULES.sale.sign,
  payment: CATEGORY_RULES.payment.sign,
  cheque: CATEGORY_RULES.payment.sign,
  cheque_bounce: CATEGORY_RULES.cheque_bounce.sign,
  cheque_clear: 0,
  promise: 0,
};

export function isSettlement(type: CardType | null): type is 'cheque_clear' | 'cheque_bounce' {
  return type === 'cheque_clear' || type === 'cheque_bounce';
}

export function hasOwnAmount(type: CardType | null): boolean {
  return type !== 'promise' && !isSettlement(type);
}

/** Returns the type that the message was read as, with those that it could be mistaken for. */
export function listSelectableTypes({ parsed }: Draft): readonly CardType[] {
  if (isSettlement(parsed.type)) return ['cheque', 'cheque_clear', 'cheque_bounce'];
  return parsed.type === 'promise' ? ['debt', 'payment', 'promise'] : ENTRY_CARD_TYPES;
}
