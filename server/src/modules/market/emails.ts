import { formatDate, formatMiles } from '@tickover/contracts/common';
import { formatListingPrice, getListingTitle } from '@tickover/contracts/market';
import { formatRegistration } from '@tickover/contracts/vehicles';

import { renderEmail } from '../../rendering/renderEmail';
import type { EmailMessage } from '../../services/mailer';
import type { VehicleRow } from '../vehicles/tables';
import type { EnquiryRow, ListingRow } from './tables';

const PRIVATE_SELLER_ADVICE =
  "The buyer will see your email address only if you reply. Don't hand over the car or its V5C until the money is in your account.";

function joinLines(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function describePartExchange(vehicle: VehicleRow, listing: ListingRow): string {
  return joinLines([
    `${getListingTitle(vehicle)} ${listing.variant}`.trim(),
    `Registration: ${formatRegistration(vehicle.registration)}`,
    `Mileage: ${formatMiles(listing.mileage)}`,
    `Fuel and gearbox: ${vehicle.fuelType}, ${listing.gearbox}`,
    `MOT due: ${vehicle.motDue ? formatDate(vehicle.motDue) : 'Not recorded'}`,
    `Asking price: ${formatListingPrice(listing)}`,
    listing.description,
  ]);
}

export function buildEnquiryEmail(
  enquiry: EnquiryRow,
  listing: ListingRow,
  { sellerEmail, buyerEmail }: { sellerEmail: string; buyerEmail: string },
): EmailMessage {
  const title = getListingTitle(listing);
  const paragraphs = [
    enquiry.message,
    joinLines([`From: ${enquiry.name}`, `Email: ${buyerEmail}`, enquiry.phone && `Phone: ${enquiry.phone}`]),
  ];
  if (enquiry.partExchangeDetails) {
    paragraphs.push(`Offered in part-exchange:\n${enquiry.partExchangeDetails}`);
  }
  paragraphs.push('Reply to this email to answer.');
  if (listing.dealerId === null) paragraphs.push(PRIVATE_SELLER_ADVICE);

  const message = renderEmail(sellerEmail, {
    subject: `Enquiry about your ${title}`,
    heading: 'A buyer has sent you a message',
    vehicle: {
      plate: formatRegistration(listing.registration),
      name: `${title}, ${formatListingPrice(listing)}`,
    },
    paragraphs,
  });
  return { ...message, replyTo: buyerEmail };
}
