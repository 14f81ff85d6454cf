import type { IsoDate } from '@tickover/contracts/common';
import { LruMap } from 'toad-cache';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { renderPage } from '../../rendering/sendPage';
import { toUkDate } from '../../utils/ukTime';
import { loadSource } from './loadSource';
import { findShare, type PassportVehicle } from './queries';
import { buildReport } from './report/buildReport';

const SHARE_TOKEN_PATTERN = /^[\w-]+$/;
const MAX_CACHED_PAGES = 200;

/** Keyed by content version and date, so an entry needs no invalidation. */
const pageCache = new LruMap<Buffer>(MAX_CACHED_PAGES);

export async function renderPassport(
  database: Database,
  vehicle: PassportVehicle,
  today: IsoDate,
): Promise<string> {
  return renderPage('passports/report', buildReport(await loadSource(database, vehicle), today));
}

/** Looks `shareToken` up before the cache, so a revoke takes effect at once in every process. */
export async function findSharedPage(
  { database, clock }: ServerContext,
  shareToken: string,
): Promise<Buffer | undefined> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return undefined;
  const share = await findShare(database, shareToken);
  if (!share) return undefined;

  const today = toUkDate(clock.now());
  const cacheKey = `${share.contentVersion} ${today}`;
  const cachedPage = pageCache.get(cacheKey);
  if (cachedPage) return cachedPage;

  const page = Buffer.from(await renderPassport(database, share.vehicle, today));
  // After a concurrent write, `page` may not be the content that `cacheKey` identifies.
  const latestShare = await findShare(database, shareToken);
  if (latestShare?.contentVersion === share.contentVersion) pageCache.set(cacheKey, page);
  return page;
}
