import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Queryable, Transaction } from '../../../database/connection';
import { datasetImports, providers, type ProviderValues } from '../tables';

const IMPORT_LOCK_KEY = sql`hashtext('tickover_directory_import')`;

/** The columns that an import writes, apart from a row's identity. */
const IMPORTED_COLUMNS = [
  'is_listed',
  'kind',
  'name',
  'brand',
  'address',
  'phone',
  'booking_email',
  'mot_site_number',
  'lat',
  'lng',
  'is_position_approximate',
  'opening_hours',
  'services',
  'fuel_prices',
  'connectors',
];
const PROVIDER_DEFAULTS = {
  isListed: true,
  isPositionApproximate: false,
  services: [],
  fuelPrices: [],
  connectors: [],
};

function listImportedColumns(prefix = '') {
  return sql.raw(IMPORTED_COLUMNS.map((column) => prefix + column).join(', '));
}

function toColumnValues(provider: ProviderValues): Record<string, unknown> {
  const entries = Object.entries({ ...PROVIDER_DEFAULTS, ...provider });
  return Object.fromEntries(entries.map(([key, value]) => [toSnakeCase(key), value]));
}

/** A provider that exists keeps its ID. The batch is one JSON parameter, which is much faster than a values list. */
export async function upsertProviders(
  database: Queryable,
  dataset: string,
  batch: ProviderValues[],
): Promise<void> {
  await database.execute(sql`
    insert into ${providers} (dataset, external_id, ${listImportedColumns()})
    select ${dataset}, external_id, ${listImportedColumns()}
    from jsonb_populate_recordset(null::${providers}, ${JSON.stringify(batch.map(toColumnValues))})
    on conflict (dataset, external_id) do update
    set (${listImportedColumns()}) = (${listImportedColumns('excluded.')})
    where (${listImportedColumns('providers.')}) is distinct from (${listImportedColumns('excluded.')})
  `);
}

export async function unlistOtherProviders(
  transaction: Transaction,
  dataset: string,
  listedExternalIds: string[],
): Promise<void> {
  const isOmitted = sql`${providers.externalId} <> all(${sql.param(listedExternalIds)})`;
  await transaction
    .update(providers)
    .set({ isListed: false })
    .where(and(eq(providers.dataset, dataset), eq(providers.isListed, true), isOmitted));
}

export async function listPartnerSiteNumbers(database: Queryable): Promise<string[]> {
  const rows = await database
    .select({ motSiteNumber: providers.motSiteNumber })
    .from(providers)
    .where(and(eq(providers.isListed, true), isNotNull(providers.motSiteNumber)));
  return rows.flatMap(({ motSiteNumber }) => motSiteNumber ?? []);
}

export async function lockImports(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK_KEY})`);
}

/** Returns false while another import runs. PostgreSQL releases the lock if the holder's process is killed. */
export async function tryLockImports(transaction: Transaction): Promise<boolean> {
  const { rows } = await transaction.execute(
    sql`select pg_try_advisory_xact_lock(${IMPORT_LOCK_KEY}) as "isLocked"`,
  );
  return rows[0]?.isLocked === true;
}

export async function findFingerprint(database: Queryable, dataset: string): Promise<string | undefined> {
  const [row] = await database.select().from(datasetImports).where(eq(datasetImports.dataset, dataset));
  return row?.fingerprint;
}

export async function saveFingerprint(
  transaction: Transaction,
  dataset: string,
  fingerprint: string,
): Promise<void> {
  await transaction
    .insert(datasetImports)
    .values({ dataset, fingerprint })
    .onConflictDoUpdate({ target: datasetImports.dataset, set: { fingerprint } });
}

export async function deleteFingerprints(transaction: Transaction, datasets: string[]): Promise<void> {
  await transaction.delete(datasetImports).where(inArray(datasetImports.dataset, datasets));
}
