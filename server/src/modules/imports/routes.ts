import { readFile } from 'node:fs/promises';

import { idParamsSchema } from '@tickover/contracts/common';
import {
  importOptionsSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportOptions,
} from '@tickover/contracts/imports';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { runHighMemoryTask } from '../files/highMemoryQueue';
import { registerMultipart, withUploadedFile } from '../files/transfer';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { importRecords, previewImport, type ImportRequest } from './service';

const IMPORTS_PER_USER_LIMIT: RateLimit = { name: 'import', maxRequests: 60, windowMinutes: 10 };

async function handleImportRequest<Result>(
  context: ServerContext,
  request: FastifyRequest<{ Params: { id: string }; Querystring: ImportOptions }>,
  processImport: (context: ServerContext, importRequest: ImportRequest) => Promise<Result>,
): Promise<Result> {
  const { userId, params, query } = request;
  await enforceRateLimit(context, IMPORTS_PER_USER_LIMIT, userId);

  return withUploadedFile(request, MAX_IMPORT_BYTES, ({ temporaryPath }) =>
    runHighMemoryTask(async () => {
      const content = await readFile(temporaryPath);
      return processImport(context, { userId, vehicleId: params.id, content, options: query });
    }),
  );
}

export async function registerImportRoutes(app: App, context: ServerContext): Promise<void> {
  await registerMultipart(app);
  const requestSchemas = { params: idParamsSchema, querystring: importOptionsSchema };

  app.post(
    '/v1/vehicles/:id/import-previews',
    { schema: { ...requestSchemas, response: { 200: importPreviewSchema } } },
    (request) => handleImportRequest(context, request, previewImport),
  );

  app.post(
    '/v1/vehicles/:id/imports',
    { schema: { ...requestSchemas, response: { 200: importResultSchema } } },
    (request) => handleImportRequest(context, request, importRecords),
  );
}
