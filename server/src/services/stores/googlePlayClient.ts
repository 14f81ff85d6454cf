import type { KeyObject } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../clock';
import { InvalidReceiptError } from '../receiptVerifier';

export const GOOGLE_ENDPOINTS = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
};

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
const TIMEOUT_MS = 8_000;
/** Google's responses to a token that is malformed, unknown, or expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface GooglePlayOptions {
  apiUrl: string;
  tokenUrl: string;
  packageName: string;
  /** Of the service account; the same for `privateKey`. */
  clientEmail: string;
  privateKey: KeyObject;
  clock: Clock;
}

/** Calls the Google Play Developer API as a service account. */
export function createGooglePlayClient({
  apiUrl,
  tokenUrl,
  packageName,
  clientEmail,
  privateKey,
  clock,
}: GooglePlayOptions) {
  let cachedToken: { value: string; expiresAt: Date } | undefined;

  async function getAccessToken(): Promise<string> {
    const now = clock.now();
    if (cachedToken && now < cachedToken.expiresAt) return cachedToken.value;

    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(addHours(now, 1))
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Google refused the service account: status=${response.status}`);

    const token = accessTokenSchema.parse(JSON.parse(body));
    cachedToken = {
      value: token.access_token,
      expiresAt: addSeconds(now, token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS),
    };
    return cachedToken.value;
  }

  /** `path` is relative to the application. It can hold a purchase token, so errors omit it. */
  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<string> {
    const response = await fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;

    const message = `Unexpected Google Play response: method=${method}, status=${response.status}`;
    throw INVALID_TOKEN_STATUSES.includes(response.status)
      ? new InvalidReceiptError(message)
      : new Error(message);
  }

  return {
    getResource: async (path: string): Promise<unknown> => JSON.parse(await sendRequest('GET', path)),
    postAction: async (path: string): Promise<void> => void (await sendRequest('POST', path)),
  };
}
