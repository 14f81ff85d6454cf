import { z } from 'zod';

import { userSchema } from '../account';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
  .pipe(z.email().max(254));

/** Body of `POST /v1/auth/codes`. */
export const codeRequestSchema = z.object({ email: emailSchema });

/** Body of `POST /v1/auth/tokens`. */
export const tokenRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d+$/),
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `invalid_code` (401) covers a wrong, expired, used or exhausted code, so that none can be told apart. */
export type AuthErrorCode = 'invalid_code';
