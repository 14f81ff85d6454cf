import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { checkPurchases } from '../checks/tables';
import { vehicles } from '../vehicles/tables';

/** A row exists from sharing until revoking, so sharing again always generates a new token. */
export const passportShares = pgTable(
  'passport_shares',
  {
    vehicleId: uuid()
      .primaryKey()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    purchaseId: uuid()
      .notNull()
      .references(() => checkPurchases.id, { onDelete: 'cascade' }),
    /** Stored unhashed because the owner and their listing show the link again. */
    shareToken: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('passport_shares_token_index').on(table.shareToken),
    uniqueIndex('passport_shares_purchase_id_index').on(table.purchaseId),
  ],
);

export type PassportShareRow = typeof passportShares.$inferSelect;
