import type { Generated } from 'kysely';

/** One registration of an install. Its id is the `anonUserId`. */
interface UsersTable {
  id: Generated<string>;
  walletId: string;
  tokenHash: string;
  installId: string;
  locale: string;
  createdAt: Date;
}

export interface IdentityTables {
  users: UsersTable;
}
