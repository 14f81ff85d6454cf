import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';

export function expectError(response: LightMyRequestResponse, status: number, code: string): void {
  expect({ status: response.statusCode, code: response.json().error?.code }).toEqual({ status, code });
}
