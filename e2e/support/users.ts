import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { randomBytes } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, type Session } from '@tickover/contracts/auth';

const SIGN_IN_CODE_PATTERN = new RegExp(String.raw`\b\d{${SIGN_IN_CODE_LENGTH}}\b`);

/** Returns a client that rejects on an error status, with the route and the response body in the message. */
export function createApiClient(apiUrl: string, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const api = axios.create({ baseURL: apiUrl, headers, proxy: false });
  api.interceptors.response.use(undefined, ({ message, config, response }: AxiosError) => {
    throw new Error(
      `${message}: method=${config?.method}, url=${config?.url}, body=${JSON.stringify(response?.data)}`,
    );
  });
  return api;
}

export function createUniqueEmail(): string {
  return `driver.${randomBytes(3).toString('hex')}@example.com`;
}

/** Reads the code from the newest message to `email` in the dev server's SMTP inbox. */
export async function readSignInCode(api: AxiosInstance, email: string): Promise<string> {
  const inbox = await api.get<{ text: string }[]>('/dev/emails', { params: { to: email } });
  const code = inbox.data[0]?.text.match(SIGN_IN_CODE_PATTERN)?.[0];
  if (code === undefined) throw new Error(`No sign-in code in the newest message: email=${email}`);
  return code;
}

/** Signs in through the API, which creates the account when `email` is new. */
export async function createSession(apiUrl: string, email: string): Promise<Session> {
  const api = createApiClient(apiUrl);
  await api.post('/v1/auth/codes', { email });
  const code = await readSignInCode(api, email);
  const response = await api.post<Session>('/v1/auth/tokens', { email, code });
  return response.data;
}
