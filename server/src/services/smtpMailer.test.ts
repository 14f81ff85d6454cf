import { expect, onTestFinished } from 'vitest';

import { startSmtpInbox } from '../../../dev/server/smtpInbox';
import { createSignedInClient, createVehicle, it } from '../../test';
import { dispatchDueReminders } from '../modules/reminders/dispatch';
import { createSmtpMailer } from './smtpMailer';

const MESSAGE = { to: 'sam@example.com', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };

async function startMailer() {
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer({ url: inbox.url, from: 'hello@tickover.example' });
  onTestFinished(async () => {
    mailer.close();
    await inbox.stop();
  });
  return { inbox, mailer };
}

it('delivers a reminder to an SMTP inbox when the clock reaches sendAt', async ({ context }) => {
  const { inbox, mailer } = await startMailer();
  const client = await createSignedInClient(context);
  await createVehicle(client);

  context.clock.setTime('2027-01-21T09:00:00Z');
  await dispatchDueReminders({ ...context, mailer });

  expect(inbox.listEmails(client.email)).toMatchObject([
    {
      subject: 'MOT due in 7 days – Volkswagen Golf (AB12 CDE)',
      text: expect.stringMatching(/28 Jan 2027[^]+https:\/\/tickover\.example\/unsubscribe\//),
    },
  ]);
});

it('sends the Message-ID and the one-click unsubscribe headers', async () => {
  const { inbox, mailer } = await startMailer();

  await mailer.sendEmail({
    ...MESSAGE,
    messageId: '<1@tickover.example>',
    unsubscribeUrl: 'https://tickover.example/unsubscribe/1',
  });

  const headers = Object.fromEntries(inbox.listEmails()[0].headers.map(({ key, value }) => [key, value]));
  expect(headers).toMatchObject({
    'message-id': '<1@tickover.example>',
    'list-unsubscribe': '<https://tickover.example/unsubscribe/1>',
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

it("asks the recipient's server for no automatic reply", async () => {
  const { inbox, mailer } = await startMailer();

  await mailer.sendEmail(MESSAGE);

  expect(inbox.listEmails()[0].headers).toContainEqual(
    expect.objectContaining({ key: 'auto-submitted', value: 'auto-generated' }),
  );
});

it('keeps a line break in the subject from starting a header', async () => {
  const { inbox, mailer } = await startMailer();

  await mailer.sendEmail({ ...MESSAGE, subject: 'Golf\r\nX-Extra: 1' });

  expect(inbox.listEmails()[0].subject).toBe('Golf X-Extra: 1');
});

it('rejects when the server is down', async () => {
  const { inbox, mailer } = await startMailer();
  await inbox.stop();

  await expect(mailer.sendEmail(MESSAGE)).rejects.toThrow('ECONNREFUSED');
});
