import { randomUUID } from 'node:crypto';

import type { Session } from '@tickover/contracts/auth';
import type { VehicleDetail } from '@tickover/contracts/vehicles';
import axios, { type AxiosInstance } from 'axios';
import sharp from 'sharp';

import type { BackendProcess } from './BackendProcess';
import type { Infrastructure } from './infrastructure';

export function createClient({ url }: BackendProcess, token?: string): AxiosInstance {
  return axios.create({
    baseURL: url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
}

/** Returns the code in the newest message to `email`. */
export function findSignInCode({ mailServer }: Infrastructure, email: string): string | undefined {
  const message = mailServer.emails.findLast(({ recipients }) => recipients.includes(email));
  return message?.subject?.match(/\d+/)?.[0];
}

/** Signs in with the code that arrives by SMTP, and returns the bearer token. */
export async function requestToken(
  infrastructure: Infrastructure,
  client: AxiosInstance,
  email = `${randomUUID()}@example.com`,
): Promise<string> {
  await client.post('/v1/auth/codes', { email });
  const code = findSignInCode(infrastructure, email);
  return (await client.post<Session>('/v1/auth/tokens', { email, code })).data.token;
}

export function buildFileForm(content: Uint8Array | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'Upload');
  return form;
}

export function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 4, background: 'blue' } });
}

/** A new user with one vehicle and one record. */
export async function createOwner(infrastructure: Infrastructure, api: BackendProcess) {
  const token = await requestToken(infrastructure, createClient(api));
  const client = createClient(api, token);
  const { data: vehicle } = await client.post<VehicleDetail>('/v1/vehicles', { registration: 'AB12CDE' });
  const vehiclePath = `/v1/vehicles/${vehicle.id}`;
  const recordPath = `${vehiclePath}/records/${randomUUID()}`;
  await client.put(recordPath, { category: 'repair', date: '2025-01-05' });
  return { token, client, vehicle, vehiclePath, recordPath };
}
