import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { CheckPurchase } from '@tickover/contracts/checks';
import type { Page } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { isAxiosError, type AxiosInstance } from 'axios';

import { signReceipt } from './appStore';
import type { BackendProcess } from './BackendProcess';
import { buildFileForm, createClient, createImage, requestToken } from './client';
import type { Infrastructure } from './infrastructure';

const CONCURRENT_USER_COUNT = 8;
const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 60_000;
const PHOTO = await createImage().jpeg().toBuffer();

/** What the API acknowledged to one user. */
interface AcknowledgedData {
  token: string;
  vehicleId: string;
  recordId: string;
  fileId: string;
  purchaseId: string;
}

/** An earlier attempt may have added the vehicle and lost its response. */
async function findOrAddVehicle(client: AxiosInstance): Promise<Vehicle> {
  const [vehicle] = (await client.get<Page<Vehicle>>('/v1/vehicles')).data.items;
  return vehicle ?? (await client.post<Vehicle>('/v1/vehicles', { registration: 'TKO1' })).data;
}

/** New users keep signing in, adding a vehicle, a record and a photo, and buying a check. */
export function startLoad(infrastructure: Infrastructure, apis: [BackendProcess, BackendProcess]) {
  const acknowledgedData: AcknowledgedData[] = [];
  const unexpectedErrors: string[] = [];
  const counts = { attemptCount: 0, retryCount: 0 };
  let isStopping = false;

  /** Alternates between the APIs, and retries after a network error or a 503 as the phone does. */
  async function sendWithRetries<Result>(
    token: string | undefined,
    sendRequest: (client: AxiosInstance) => Promise<Result>,
  ): Promise<Result> {
    const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      counts.attemptCount += 1;
      try {
        return await sendRequest(createClient(counts.attemptCount % 2 === 0 ? apis[0] : apis[1], token));
      } catch (error) {
        const isTransient = isAxiosError(error) && (!error.response || error.status === 503);
        if (!isTransient || Date.now() > deadlineMs) throw error;
        counts.retryCount += 1;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  async function simulateUser(): Promise<AcknowledgedData> {
    const email = `${randomUUID()}@example.com`;
    const token = await sendWithRetries(undefined, (client) => requestToken(infrastructure, client, email));
    const vehicle = await sendWithRetries(token, findOrAddVehicle);
    const vehiclePath = `/v1/vehicles/${vehicle.id}`;

    const record = { id: randomUUID(), category: 'repair', date: '2025-01-05' };
    const fileId = randomUUID();
    await sendWithRetries(token, (client) => client.post(`${vehiclePath}/records`, record));
    await sendWithRetries(token, (client) =>
      client.put(`${vehiclePath}/records/${record.id}/receipts/${fileId}`, buildFileForm(PHOTO)),
    );

    const purchase = await sendWithRetries(token, (client) =>
      client.post<CheckPurchase>(`${vehiclePath}/purchases`, { code: 'history' }),
    );
    const receipt = await signReceipt('history', purchase.data.id);
    const sendReceipt = () =>
      sendWithRetries(token, (client) => client.post('/v1/purchases/receipts', receipt));
    await Promise.all([sendReceipt(), sendReceipt()]);

    return { token, vehicleId: vehicle.id, recordId: record.id, fileId, purchaseId: purchase.data.id };
  }

  async function simulateUsers(): Promise<void> {
    while (!isStopping) {
      try {
        acknowledgedData.push(await simulateUser());
      } catch (error) {
        unexpectedErrors.push(isAxiosError(error) ? `${error.config?.url}: ${error.message}` : String(error));
      }
    }
  }

  const runs = Array.from({ length: CONCURRENT_USER_COUNT }, simulateUsers);

  async function stopLoad(): Promise<void> {
    isStopping = true;
    await Promise.all(runs);
  }
  return { acknowledgedData, unexpectedErrors, counts, stopLoad };
}
