import { buyCheck } from './billing';
import { createClient } from './client';
import { createVehicleOwner } from './records';
import type { TestContext } from './testContext';

/** A new user whose one vehicle has a Passport that is not shared. */
export async function createPassportOwner(context: TestContext, registration = 'EV22TKO') {
  const owner = await createVehicleOwner(context, registration);
  const purchase = await buyCheck(context, owner.vehicle, 'passport');
  const sharePath = `${owner.vehiclePath}/passport/share`;

  return {
    ...owner,
    purchase,
    /** Resolves to the share URL. */
    sharePassport: async (): Promise<string> => (await owner.client.put(sharePath)).json().shareUrl,
    revokePassport: () => owner.client.delete(sharePath),
  };
}

/** Requests `shareUrl` with no bearer token. */
export function getPublicPage(context: TestContext, shareUrl: string) {
  return createClient(context).get(new URL(shareUrl).pathname);
}
