import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import querystring from 'node:querystring';

import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, type FileSize } from '@tickover/contracts/files';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { storeFile, type FileOptions } from './storeFile';
import type { FileRow } from './tables';

/** Allows for the boundaries and part headers, which Content-Length includes. */
const MULTIPART_OVERHEAD_BYTES = 4096;
const UPLOADS_PER_USER_LIMIT: RateLimit = { name: 'fileUpload', maxRequests: 300, windowMinutes: 60 };

interface UploadedFile {
  name: string;
  temporaryPath: string;
}

/** Lets the routes of one module read multipart bodies. */
export async function registerMultipart(app: App): Promise<void> {
  await app.register(multipart, { limits: { files: 1, fields: 0 } });
}

function throwFileTooLarge(maxBytes: number): never {
  throw new ApiError(413, 'file_too_large', `File is too large: maxBytes=${maxBytes}`);
}

/** The multipart parser's errors have no status. A failed system call is the server's own error. */
function throwMalformedBody(error: Error): never {
  if ('syscall' in error) throw error;
  throw new ApiError(400, 'validation_failed', `Malformed multipart body: ${error.message}`);
}

/** Streams the request's file part to disk, so a slow upload holds no memory, and deletes it afterwards. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  maxBytes: number,
  processFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throwFileTooLarge(maxBytes);
  }

  // This never settles if the connection has already closed, so the directory is created after it.
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(throwMalformedBody);
  if (!part) throw new ApiError(400, 'validation_failed', 'The multipart body has no file part');

  const directory = await mkdtemp(path.join(os.tmpdir(), 'tickover-upload-'));
  try {
    const temporaryPath = path.join(directory, 'content');
    await writeFile(temporaryPath, part.file).catch(throwMalformedBody);
    if (part.file.truncated) throwFileTooLarge(maxBytes);
    // React Native percent-encodes the file name.
    return await processFile({ name: querystring.unescape(part.filename ?? ''), temporaryPath });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Stores the file part of `request` for the authenticated user. */
export async function receiveFile(
  context: ServerContext,
  request: FastifyRequest,
  options: FileOptions,
): Promise<FileRow> {
  await enforceRateLimit(context, UPLOADS_PER_USER_LIMIT, request.userId);
  return withUploadedFile(request, MAX_FILE_BYTES, ({ name, temporaryPath }) =>
    storeFile(context, { ...options, userId: request.userId, name, source: temporaryPath }),
  );
}

/** Streams a file to a caller whose access has been checked. A PDF has no thumbnail. */
export async function sendFile(
  context: ServerContext,
  reply: FastifyReply,
  file: FileRow,
  size: FileSize,
): Promise<FastifyReply> {
  const content = await context.fileStorage.openFile(`${file.storageKey}/${size}`);
  if (!content) throw new ApiError(404, 'not_found', `File not found: id=${file.id}, size=${size}`);
  return reply
    .type(file.contentType)
    .headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' })
    .send(content);
}
