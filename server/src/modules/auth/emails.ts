import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tickover/contracts/auth';

import { renderEmail } from '../../rendering/renderEmail';
import type { EmailMessage } from '../../services/mailer';

export function buildSignInEmail(email: string, code: string): EmailMessage {
  return renderEmail(email, {
    subject: `${code} is your Tickover sign-in code`,
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Enter this code in Tickover. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email. Never share the code with anyone.',
    ],
  });
}
