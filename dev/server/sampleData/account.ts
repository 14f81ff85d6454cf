import type { ServerContext } from '@tickover/server/context';
import { findOrCreateUser } from '@tickover/server/modules/account/queries';
import type { UserRow } from '@tickover/server/modules/account/tables';

export interface TestLogin {
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  owner: {
    email: 'owner@example.com',
    description: 'Premium; two cars, one with its MOT due in 20 days, one with a Passport',
  },
  fleet: { email: 'fleet@example.com', description: 'expired, SORN, untaxed and other unusual cars' },
  buyer: { email: 'buyer@example.com', description: 'no cars' },
} satisfies Record<string, TestLogin>;

export type SampleUsers = Record<keyof typeof TEST_LOGINS, UserRow>;

export async function createSampleUsers({ database, clock }: ServerContext): Promise<SampleUsers> {
  return {
    owner: await findOrCreateUser(database, TEST_LOGINS.owner.email, clock.now()),
    fleet: await findOrCreateUser(database, TEST_LOGINS.fleet.email, clock.now()),
    buyer: await findOrCreateUser(database, TEST_LOGINS.buyer.email, clock.now()),
  };
}
