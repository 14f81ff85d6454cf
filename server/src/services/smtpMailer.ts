import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** RFC 3834 and Exchange. An out-of-office reply to an enquiry would show the buyer a private seller's address. */
const NO_AUTO_REPLY_HEADERS = {
  'Auto-Submitted': 'auto-generated',
  'X-Auto-Response-Suppress': 'OOF, AutoReply',
};

function buildUnsubscribeHeaders(unsubscribeUrl: string) {
  return {
    // `prepared` disables line folding, which some mail providers do not undo inside the URL.
    'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 10,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendEmail({ unsubscribeUrl, ...message }) {
      const unsubscribeHeaders = unsubscribeUrl ? buildUnsubscribeHeaders(unsubscribeUrl) : undefined;
      await transport.sendMail({
        ...message,
        from,
        headers: { ...NO_AUTO_REPLY_HEADERS, ...unsubscribeHeaders },
      });
    },
    close: () => transport.close(),
  };
}
