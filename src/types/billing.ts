/** `pending` means that the store awaits approval or payment. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

/** The one-time unlock. Every method rejects when the store is unreachable. */
export interface Billing {
  /** Returns the price, formatted by the store for the user's storefront. */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  /** Returns whether the store account owns the unlock. Can prompt for sign-in. */
  restore(): Promise<boolean>;
  /** Returns whether the store account owns the unlock. Never prompts. */
  isUnlocked(): Promise<boolean>;
  /** Reports approvals and refunds that happen outside `purchase`. Returns an unsubscriber. */
  subscribe(onEntitlementChange: () => void): () => void;
}
