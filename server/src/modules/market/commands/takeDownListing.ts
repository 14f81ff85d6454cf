import { getListingTitle } from '@tickover/contracts/market';
import { z } from 'zod';

import { runCommand } from '../../../runCommand';
import { takeDownListing } from '../moderation';

await runCommand(async (context) => {
  const listingId = z.uuid().safeParse(process.argv[2]).data;
  if (!listingId) throw new Error('Usage: takeDownListing <listingId>');

  const listing = await takeDownListing(context, listingId);
  console.log(`Took down the ${getListingTitle(listing)}.`);
});
