/** A user as the billing provider knows them. It outlives the user, since refunds can too. */
interface CustomersTable {
  id: string;
  walletId: string;
  /** When the phone or the provider last said that something had changed. */
  newsAt: Date;
  syncDueAt: Date;
  /** The latest read to have begun. Null when news has come in since. */
  readNumber: number | null;
}

/** Every subscription and pack that has reached a wallet. Each is in one wallet, for good. */
interface PurchasesTable {
  id: string;
  walletId: string;
  /** A `Purchase`, as the read with `readNumber` found it. */
  state: unknown;
  readNumber: number;
}

export interface BillingTables {
  customers: CustomersTable;
  purchases: PurchasesTable;
  billingEvents: { id: string; type: string; customerIds: string[]; receivedAt: Date };
}
