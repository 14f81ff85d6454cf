export interface EmailMessage {
  to: string;
  /** Where a reply goes, when the message is sent on a user's behalf. */
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  /** Set it where a message can be sent twice, so that mail clients discard the duplicate. */
  messageId?: string;
  /** Adds the one-click unsubscribe headers of RFC 8058. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`, and rejects otherwise. */
  sendEmail(message: EmailMessage): Promise<void>;
  close(): void;
}
