import type { EmailMessage, Mailer } from '../src/services/mailer';

export class RecordingMailer implements Mailer {
  /** Oldest first. */
  readonly sentEmails: EmailMessage[] = [];

  async sendEmail(message: EmailMessage): Promise<void> {
    this.sentEmails.push(message);
  }

  close(): void {}

  listSubjects(): string[] {
    return this.sentEmails.map((email) => email.subject);
  }
}
