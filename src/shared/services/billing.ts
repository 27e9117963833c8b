/** The monthly plan, with the store's localised title and price. */
export interface Plan {
  title: string;
  price: string;
}

/** What the store account on this phone holds. The server's status alone decides access. */
type StoreStatus =
  | { state: 'unavailable' }
  | { state: 'setup' | 'expired'; plan: Plan }
  | { state: 'active'; plan: Plan; receipt: string };

/** Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  getStatus(): Promise<StoreStatus>;
  /** Resolves to a receipt that is bound to `businessId`, or to null when the user cancels. */
  purchase(businessId: string): Promise<string | null>;
  /** Resolves to the store account's latest receipt, or to null when it has none. */
  restore(): Promise<string | null>;
}
