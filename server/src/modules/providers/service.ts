import type { Page } from '@tickover/contracts/common';
import { getDistanceMiles } from '@tickover/contracts/postcodes';
import {
  getStalePriceCutoff,
  NATIONWIDE_RECOVERY_PROVIDERS,
  type ListedProvider,
  type ProviderDetail,
  type ProviderSearch,
} from '@tickover/contracts/providers';

import type { ServerContext } from '../../context';
import { toSinglePage } from '../../http/paging';
import { toProvider, toWeekTime } from './mappers';
import { getListedProvider, listCheapestForecourts, listNearestProviders } from './queries';
import type { ProviderRow } from './tables';

const DEFAULT_LIMIT = 20;
const DEFAULT_CHEAPEST_RADIUS_MILES = 5;
const DEFAULT_RECOVERY_RADIUS_MILES = 40;

function listMatchingProviders(
  { database, clock }: ServerContext,
  search: ProviderSearch,
): Promise<ProviderRow[]> {
  const { lat, lng, fuelGrade, limit = DEFAULT_LIMIT, radiusMiles = DEFAULT_CHEAPEST_RADIUS_MILES } = search;
  if (search.sort !== 'cheapest' || !fuelGrade) return listNearestProviders(database, search, limit);

  const staleCutoff = getStalePriceCutoff(clock.now());
  return listCheapestForecourts(database, { lat, lng, fuelGrade, radiusMiles, staleCutoff, limit });
}

export async function searchProviders(
  context: ServerContext,
  search: ProviderSearch,
): Promise<Page<ListedProvider>> {
  const isRecovery = search.kind === 'recovery';
  const radiusMiles = search.radiusMiles ?? (isRecovery ? DEFAULT_RECOVERY_RADIUS_MILES : Infinity);
  const now = toWeekTime(context.clock.now());

  const rows = await listMatchingProviders(context, search);
  const nearbyProviders = rows
    .map((row) => Object.assign(toProvider(row, now), { distanceMiles: getDistanceMiles(search, row) }))
    .filter(({ distanceMiles }) => distanceMiles <= radiusMiles);

  const nationwideProviders = isRecovery ? NATIONWIDE_RECOVERY_PROVIDERS : [];
  return toSinglePage([...nearbyProviders, ...nationwideProviders]);
}

export async function getProvider(context: ServerContext, providerId: string): Promise<ProviderDetail> {
  const row = await getListedProvider(context.database, providerId);
  return { ...toProvider(row, toWeekTime(context.clock.now())), openingHours: row.openingHours };
}
