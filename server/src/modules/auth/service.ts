import { createHmac, randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Session,
  type TokenRequest,
} from '@tickover/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { generateToken, hashText } from '../../utils/tokens';
import { toUser } from '../account/mappers';
import { findOrCreateUser } from '../account/queries';
import {
  enforceRateLimit,
  resetRateLimit,
  decrementRequestCount,
  type RateLimit,
} from '../rateLimits/service';
import { buildSignInEmail } from './emails';
import {
  deleteSession,
  deleteSignInCode,
  findSessionUserId,
  insertSession,
  lockSignInCode,
  saveSignInCode,
} from './queries';

const MAX_FAILED_ATTEMPTS = 5;
const CODES_PER_ADDRESS_LIMIT: RateLimit = {
  name: 'signInCodesPerAddress',
  maxRequests: 5,
  windowMinutes: 30,
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
function hashCode({ config }: ServerContext, { email, code }: TokenRequest): string {
  return createHmac('sha256', config.signInCodeSecret).update(`${email}:${code}`).digest('base64url');
}

/** Never reads `users`, so neither the result nor its timing reveals whether an account exists. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  await enforceRateLimit(context, CODES_PER_ADDRESS_LIMIT, email);

  const code = generateCode();
  // Sent inline: a job would store the code in its payload and hide a failure from the waiting user.
  try {
    await context.mailer.sendEmail(buildSignInEmail(email, code));
  } catch (error) {
    context.logger.error({ err: error }, 'Sign-in email failed');
    // No code has been stored, so this gives no further guesses.
    await decrementRequestCount(context, CODES_PER_ADDRESS_LIMIT, email);
    throw new ApiError(503, 'service_unavailable', 'The mail server did not accept the sign-in email');
  }

  await saveSignInCode(context.database, {
    email,
    codeHash: hashCode(context, { email, code }),
    failedAttemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });
}

/** The row lock serializes parallel attempts, so each failure is counted and a code succeeds only once. */
async function consumeCode(
  context: ServerContext,
  transaction: Transaction,
  request: TokenRequest,
): Promise<boolean> {
  const storedCode = await lockSignInCode(transaction, request.email);
  if (!storedCode || storedCode.expiresAt <= context.clock.now()) return false;
  if (storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS) return false;

  if (storedCode.codeHash !== hashCode(context, request)) {
    await saveSignInCode(transaction, {
      ...storedCode,
      failedAttemptCount: storedCode.failedAttemptCount + 1,
    });
    return false;
  }
  await deleteSignInCode(transaction, request.email);
  return true;
}

/** Exchanges a sign-in code for a bearer token, creating the account on first use. */
export async function createSession(context: ServerContext, request: TokenRequest): Promise<Session> {
  const now = context.clock.now();
  const token = generateToken();

  const session = await context.database.transaction(async (transaction) => {
    // Throwing here would roll back the failed attempt count.
    if (!(await consumeCode(context, transaction, request))) return null;

    const user = await findOrCreateUser(transaction, request.email, now);
    await insertSession(transaction, { tokenHash: hashText(token), userId: user.id, createdAt: now });
    return { token, user: toUser(user) };
  });
  if (!session) throw new ApiError(401, 'invalid_code', 'The sign-in code is wrong, expired or already used');

  await resetRateLimit(context, CODES_PER_ADDRESS_LIMIT, request.email);
  return session;
}

/** Returns the ID of the user to whom `token` was issued. */
export async function authenticateToken(context: ServerContext, token: string): Promise<string> {
  const userId = await findSessionUserId(context.database, hashText(token));
  if (!userId) throw new ApiError(401, 'unauthenticated', 'The bearer token is invalid or revoked');
  return userId;
}

export async function revokeToken(context: ServerContext, token: string): Promise<void> {
  await deleteSession(context.database, hashText(token));
}
