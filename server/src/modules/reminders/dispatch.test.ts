import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { createSignedInClient, createVehicle, it, terminateConnections } from '../../../test';
import { syncDueVehicles } from '../vehicles/sync';
import { dispatchDueReminders } from './dispatch';

const SEVEN_DAY_SEND_AT = '2027-01-21T09:00:00Z';
const SEVEN_DAY_SUBJECT = 'MOT due in 7 days – Volkswagen Golf (AB12 CDE)';

async function dispatchAt(context, isoInstant) {
  context.clock.setTime(isoInstant);
  await dispatchDueReminders(context);
}

async function runDailyJobs(context, date) {
  context.clock.setTime(`${date}T02:00:00Z`);
  await syncDueVehicles(context);
  await dispatchAt(context, `${date}T09:00:00Z`);
}

function failNextEmail(context) {
  vi.spyOn(context.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
}

describe('delivery', () => {
  it('sends nothing before sendAt', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);

    await dispatchAt(context, '2027-01-21T08:59:59Z');

    expect(context.mailer.sentEmails).toEqual([]);
  });

  it('sends a reminder once across recomputations', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);

    await runDailyJobs(context, '2027-01-21');
    await runDailyJobs(context, '2027-01-22');

    expect(context.mailer.sentEmails).toMatchObject([{ to: client.email, subject: SEVEN_DAY_SUBJECT }]);
  });

  it('sends no email while reminder emails are off', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    await client.patch('/v1/account', { emailRemindersEnabled: false });

    await dispatchAt(context, SEVEN_DAY_SEND_AT);

    expect(context.mailer.sentEmails).toEqual([]);
  });

  it("escapes the owner's text in the HTML body", async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client, { model: '<b>Golf</b>' });

    await dispatchAt(context, SEVEN_DAY_SEND_AT);

    expect(context.mailer.sentEmails[0].html).toContain('Volkswagen &lt;b&gt;Golf&lt;/b&gt;');
    expect(context.mailer.sentEmails[0].html).not.toContain('<b>');
  });

  it('sends each of 450 reminders once when two workers run together', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    await context.database.execute(sql`
      insert into reminders (vehicle_id, kind, due_date, lead_days, send_at, next_attempt_at)
      select ${vehicle.id}, 'insurance', date '2028-01-01' + day_offset, 7, '2027-01-08', '2027-01-08'
      from generate_series(1, 450) as day_offset`);

    await Promise.all([dispatchDueReminders(context), dispatchDueReminders(context)]);

    const messageIds = context.mailer.sentEmails.map((email) => email.messageId);
    expect(messageIds).toHaveLength(450);
    expect(new Set(messageIds).size).toBe(450);
  });
});

describe('failures', () => {
  it('retries a failed delivery after a recomputation', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    failNextEmail(context);
    await dispatchAt(context, SEVEN_DAY_SEND_AT);

    await client.post(`/v1/vehicles/${vehicle.id}/sync`);
    await client.patch('/v1/account', { reminderLeadDays: [1] });
    await dispatchAt(context, '2027-01-21T09:01:00Z');

    expect(context.mailer.listSubjects()).toEqual([SEVEN_DAY_SUBJECT]);
  });

  it('drops a failed delivery once the MOT is renewed', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    failNextEmail(context);
    await dispatchAt(context, SEVEN_DAY_SEND_AT);

    context.vehicleRegister.saveRecord('AB12CDE', { motDue: '2028-01-28' });
    await runDailyJobs(context, '2027-01-22');

    expect(context.mailer.sentEmails).toEqual([]);
  });

  it('retries only the failed message of a batch', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    await createVehicle(client, { registration: 'AB18CDE' });
    failNextEmail(context);

    await dispatchAt(context, SEVEN_DAY_SEND_AT);
    await dispatchAt(context, '2027-01-21T09:01:00Z');

    expect(context.mailer.listSubjects().sort()).toEqual([
      'MOT due in 7 days – Ford Fiesta (AB18 CDE)',
      SEVEN_DAY_SUBJECT,
    ]);
  });

  it('repeats a message with the same Message-ID after a crash before the commit', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    vi.spyOn(context.mailer, 'sendEmail').mockImplementationOnce(async (message) => {
      context.mailer.sentEmails.push(message);
      await terminateConnections(context);
    });
    await expect(dispatchAt(context, SEVEN_DAY_SEND_AT)).rejects.toThrow();

    await dispatchDueReminders(context);

    const [firstEmail] = context.mailer.sentEmails;
    expect(firstEmail.messageId).toMatch(/^<reminder-.+@tickover\.example>$/);
    expect(context.mailer.sentEmails).toEqual([firstEmail, firstEmail]);
  });

  it('sends one current reminder per date after an outage', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);

    await dispatchAt(context, '2027-01-28T10:00:00Z');

    expect(context.mailer.listSubjects()).toEqual(['MOT due today – Volkswagen Golf (AB12 CDE)']);
  });
});

describe('overdue notices', () => {
  it('sends a single notice, which replaces the undelivered reminders', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);

    for (const date of ['2027-01-29', '2027-01-30', '2027-01-31']) await runDailyJobs(context, date);

    expect(context.mailer.listSubjects()).toEqual(['MOT overdue – Volkswagen Golf (AB12 CDE)']);
  });

  it('asks whether the insurance was renewed', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client, { insuranceRenewal: '2027-01-08' });

    await runDailyJobs(context, '2027-01-09');

    expect(context.mailer.listSubjects()).toEqual(['Insurance renewed? – Volkswagen Golf (AB12 CDE)']);
  });
});
