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
import { registerMultipart, withUploadedFile } from '../files/transfer';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { importRecords, previewImport, type ImportRequest } from './service';

const IMPORTS_PER_USER_LIMIT: RateLimit = { name: 'import', maxRequests: 60, windowMinutes: 10 };

async function readImportRequest(
  context: ServerContext,
  request: FastifyRequest<{ Params: { id: string }; Querystring: ImportOptions }>,
): Promise<ImportRequest> {
  await enforceRateLimit(context, IMPORTS_PER_USER_LIMIT, request.userId);
  const content = await withUploadedFile(request, MAX_IMPORT_BYTES, (file) => readFile(file.temporaryPath));
  return { userId: request.userId, vehicleId: request.params.id, content, options: request.query };
}

export async function registerImportRoutes(app: App, context: ServerContext): Promise<void> {
  await registerMultipart(app);
  const requestSchemas = { params: idParamsSchema, querystring: importOptionsSchema };

  app.post(
    '/v1/vehicles/:id/import-previews',
    { schema: { ...requestSchemas, response: { 200: importPreviewSchema } } },
    async (request) => previewImport(context, await readImportRequest(context, request)),
  );

  app.post(
    '/v1/vehicles/:id/imports',
    { schema: { ...requestSchemas, response: { 200: importResultSchema } } },
    async (request) => importRecords(context, await readImportRequest(context, request)),
  );
}
