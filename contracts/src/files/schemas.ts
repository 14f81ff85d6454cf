import { z } from 'zod';

import { instantSchema } from '../common';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

/** Every accepted image is stored as a JPEG. */
export const FILE_CONTENT_TYPES = ['image/jpeg', 'application/pdf'] as const;

export type FileErrorCode =
  'file_too_large' | 'image_too_large' | 'unsupported_file' | 'too_many_files' | 'entity_deleted';

export const storedFileSchema = z.object({
  id: z.uuid(),
  contentType: z.enum(FILE_CONTENT_TYPES),
  name: z.string(),
  /** A photo's capture time, where it is known. */
  takenAt: instantSchema.nullable(),
  /** When the owner attached the file, which can be long before it was uploaded. */
  addedAt: instantSchema,
});

/** PostgreSQL has no year 0, which a camera with an unset clock can report. */
const fileInstantSchema = instantSchema.refine((instant) => instant >= '1800', 'Year must be 1800 or later');

/** The query string of an upload, whose body is multipart with one file part. */
export const fileUploadQuerySchema = z.object({
  takenAt: fileInstantSchema.optional(),
  addedAt: fileInstantSchema.optional(),
});

export const fileDownloadQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export type StoredFile = z.infer<typeof storedFileSchema>;
export type FileUploadQuery = z.infer<typeof fileUploadQuerySchema>;
export type FileSize = z.infer<typeof fileDownloadQuerySchema>['size'];
