import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { buildMessageId } from '../../rendering/renderEmail';
import { users } from '../account/tables';
import { vehicles } from '../vehicles/tables';
import { buildEnquiryEmail } from './emails';
import { dealers, listingEnquiries, listings } from './tables';

const enquiryKeySchema = z.object({ userId: z.uuid(), id: z.uuid() });
type EnquiryKey = z.infer<typeof enquiryKeySchema>;

const buyers = alias(users, 'buyers');
const owners = alias(users, 'owners');

/** Sends nothing when the enquiry has been sent, or either party has deleted their account. */
async function sendEnquiryEmail(context: ServerContext, { userId, id }: EnquiryKey): Promise<void> {
  const isRequestedEnquiry = and(eq(listingEnquiries.userId, userId), eq(listingEnquiries.id, id));
  const [row] = await context.database
    .select({
      enquiry: listingEnquiries,
      listing: listings,
      buyerEmail: buyers.email,
      dealerEmail: dealers.email,
      ownerEmail: owners.email,
    })
    .from(listingEnquiries)
    .innerJoin(listings, eq(listings.id, listingEnquiries.listingId))
    .innerJoin(buyers, and(eq(buyers.id, listingEnquiries.userId), isNull(buyers.deletedAt)))
    .leftJoin(dealers, eq(dealers.id, listings.dealerId))
    .leftJoin(vehicles, eq(vehicles.id, listings.vehicleId))
    .leftJoin(owners, and(eq(owners.id, vehicles.userId), isNull(owners.deletedAt)))
    .where(and(isRequestedEnquiry, isNull(listingEnquiries.sentAt)));
  const sellerEmail = row?.dealerEmail ?? row?.ownerEmail;
  if (!row || !sellerEmail) return;

  await context.mailer.sendEmail({
    ...buildEnquiryEmail(row.enquiry, row.listing, { sellerEmail, buyerEmail: row.buyerEmail }),
    messageId: buildMessageId(`enquiry-${id}`, context.config.publicUrl),
  });
  await context.database
    .update(listingEnquiries)
    .set({ sentAt: context.clock.now() })
    .where(isRequestedEnquiry);
}

export const sendEnquiryEmailJob: Job<EnquiryKey> = {
  name: 'sendEnquiryEmail',
  payloadSchema: enquiryKeySchema,
  run: sendEnquiryEmail,
};
