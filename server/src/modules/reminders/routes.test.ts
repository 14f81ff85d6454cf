import { describe, expect } from 'vitest';

import { createClient, createSignedInClient, createVehicle, it } from '../../../test';
import { dispatchDueReminders } from './dispatch';

describe('GET /v1/reminders', () => {
  it('words each reminder for the day on which it fires, also with emails off', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    await client.patch('/v1/account', { emailRemindersEnabled: false });

    const response = await client.get('/v1/reminders');

    expect(response.json().items.slice(0, 3)).toMatchObject([
      { title: 'MOT due in 7 days', body: expect.stringContaining('Volkswagen Golf (AB12 CDE)') },
      { title: 'MOT due tomorrow' },
      { title: 'Tax due in 30 days' },
    ]);
  });

  it('omits reminders whose time has passed', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    context.clock.setTime('2027-01-21T09:00:00Z');

    expect((await client.get('/v1/reminders')).json().items[0].title).toBe('MOT due tomorrow');
  });

  it("omits other users' reminders", async ({ context }) => {
    await createVehicle(await createSignedInClient(context));
    const client = await createSignedInClient(context);

    expect((await client.get('/v1/reminders')).json().items).toEqual([]);
  });

  it('returns the earliest 60 of 64', async ({ context }) => {
    const client = await createSignedInClient(context);
    await client.patch('/v1/account', { reminderLeadDays: [0, 1, 2, 3, 4, 5, 6, 7] });
    for (const registration of ['CAR1', 'CAR2', 'CAR3', 'CAR4']) {
      context.vehicleRegister.saveRecord(registration, { motDue: '2027-02-01', taxDue: '2027-03-01' });
      await createVehicle(client, { registration });
    }

    const { items } = (await client.get('/v1/reminders')).json();

    expect(items).toHaveLength(60);
    expect(items.at(-1).sendAt).toBe('2027-02-28T09:00:00.000Z');
  });
});

describe('/unsubscribe/:token', () => {
  async function createEmailRecipient(context) {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    context.clock.setTime('2027-01-21T09:00:00Z');
    await dispatchDueReminders(context);
    return { client, url: context.mailer.sentEmails[0].unsubscribeUrl };
  }

  it('shows a confirmation and changes nothing on GET', async ({ context }) => {
    const { client, url } = await createEmailRecipient(context);

    const response = await createClient(context).get(url);

    expect(response.body).toContain('Stop reminder emails?');
    expect((await client.get('/v1/account')).json().emailRemindersEnabled).toBe(true);
  });

  it.for([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--x--',
    ],
  ])('switches only emails off on a POST of %s', async ([contentType, payload], { context }) => {
    const { client, url } = await createEmailRecipient(context);

    const response = await context.app.inject({
      method: 'POST',
      url,
      headers: { 'content-type': contentType },
      payload,
    });

    expect(response.body).toContain('Reminder emails are off');
    expect((await client.get('/v1/account')).json()).toMatchObject({
      emailRemindersEnabled: false,
      notificationsEnabled: true,
    });
  });

  it.for(['truncated', '3f0c1c1e-6a55-4f0b-9d53-0c6f2f6f7a10'])(
    'shows a 404 page for the token %s',
    async (token, { context }) => {
      const response = await createClient(context).post(`/unsubscribe/${token}`);

      expect(response.statusCode).toBe(404);
      expect(response.body).toContain('This link doesn’t work');
    },
  );
});
