export interface Product {
  id: string;
  title: string;
  price: string;
}

/** Only `premium` changes the stored entitlement. */
export type PurchaseOutcome = 'premium' | 'cancelled' | 'failed' | 'unreachable' | 'nothingToRestore';

export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** The cached entitlement, when the store cannot be reached. */
  isPremium(): Promise<boolean>;
}
