import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAX_STORED_EMAILS = 5_000;

export interface ReceivedEmail extends Email {
  recipients: string[];
}

export interface SmtpInbox {
  url: string;
  /** Newest first. Returns every recipient's emails when `recipient` is omitted. */
  listEmails(recipient?: string): ReceivedEmail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a loopback port, by default a free one, that keeps what it receives in memory. */
export async function startSmtpInbox(onEmail?: (email: ReceivedEmail) => void, port = 0): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      async function storeEmail() {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const email = { ...(await PostalMime.parse(await buffer(stream))), recipients };
        emails.unshift(email);
        emails.splice(MAX_STORED_EMAILS);
        onEmail?.(email);
      }
      storeEmail().then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP inbox connection failed: ${error.message}`));

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listEmails: (recipient) => emails.filter((email) => !recipient || email.recipients.includes(recipient)),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
