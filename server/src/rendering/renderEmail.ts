import { Eta } from 'eta';

import { TEMPLATES_DIRECTORY } from '../paths';
import type { EmailMessage } from '../services/mailer';

const htmlRenderer = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });
const textRenderer = new Eta({ views: TEMPLATES_DIRECTORY, cache: true, autoEscape: false, autoTrim: false });

/** Every value is plain text; the HTML layout escapes it. */
export interface EmailContent {
  subject: string;
  heading: string;
  /** Drawn as a number plate with the name beside it. */
  vehicle?: { plate: string; name: string };
  /** A short value to copy, in large type. */
  code?: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  unsubscribeUrl?: string;
}

export function renderEmail(to: string, content: EmailContent): EmailMessage {
  return {
    to,
    subject: content.subject,
    text: textRenderer.render('layouts/emailText', content),
    html: htmlRenderer.render('layouts/emailHtml', content),
    unsubscribeUrl: content.unsubscribeUrl,
  };
}

/** `key` must be unique to the message, and the same each time that it is sent. */
export function buildMessageId(key: string, publicUrl: string): string {
  return `<${key}@${new URL(publicUrl).hostname}>`;
}
