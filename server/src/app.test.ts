import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { createClient, createSignedInClient, expectError, it, terminateConnections } from '../test';

it('forbids HTTP caches to store a JSON response', async ({ context }) => {
  const response = await createClient(context).get('/health');

  expect(response.headers['cache-control']).toBe('no-store');
});

it('accepts a request with a JSON content type and no body', async ({ context }) => {
  const { token } = await createSignedInClient(context);

  const response = await context.app.inject({
    method: 'DELETE',
    url: '/v1/account',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });

  expect(response.statusCode).toBe(204);
});

describe('errors', () => {
  it('responds 404 to an unknown route', async ({ context }) => {
    expectError(await createClient(context).get('/v1/unknown'), 404, 'not_found');
  });

  it('responds 400 to a malformed URL', async ({ context }) => {
    expectError(await createClient(context).get('/v1/vehicle-lookups/AB%'), 400, 'validation_failed');
  });

  it('responds 400 to malformed JSON', async ({ context }) => {
    const response = await context.app.inject({
      method: 'POST',
      url: '/v1/auth/codes',
      headers: { 'content-type': 'application/json' },
      payload: '{',
    });

    expectError(response, 400, 'validation_failed');
  });

  it('responds 503 when PostgreSQL drops the connection of a query', async ({ context }) => {
    context.app.get('/outage', () =>
      context.database.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    expectError(await createClient(context).get('/outage'), 503, 'service_unavailable');
  });

  it('responds 413 to a body over 1 MB', async ({ context }) => {
    const response = await createClient(context).post('/v1/auth/codes', { email: 'x'.repeat(1024 * 1024) });

    expectError(response, 413, 'payload_too_large');
  });
});

describe('GET /health', () => {
  it('recovers after PostgreSQL closes the connections', async ({ context }) => {
    const client = createClient(context);
    await Promise.all([client.get('/health'), client.get('/health'), client.get('/health')]);

    await terminateConnections(context);

    expect((await client.get('/health')).statusCode).toBe(200);
  });

  it('responds 503 while PostgreSQL is unreachable', async ({ context }) => {
    vi.spyOn(context.database.$client, 'query').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expectError(await createClient(context).get('/health'), 503, 'service_unavailable');
  });
});

describe('logs', () => {
  it('hold the route pattern instead of a token in the URL', async ({ context }) => {
    await createClient(context).get('/unsubscribe/secret-token');

    expect(context.logLines.join()).toContain('/unsubscribe/:token');
    expect(context.logLines.join()).not.toContain('secret-token');
  });

  it('omit the address in an SMTP error', async ({ context }) => {
    vi.spyOn(context.mailer, 'sendEmail').mockRejectedValue(new Error('550 <sam@example.com> unknown'));

    await createClient(context).post('/v1/auth/codes', { email: 'sam@example.com' });

    expect(context.logLines.join()).toContain('550 <[email]> unknown');
    expect(context.logLines.join()).not.toContain('sam@example.com');
  });

  it('omit the parameters of a failed query', async ({ context }) => {
    context.app.get('/failure', () => context.database.execute(sql`select ${'POLICY-1'} from missing_table`));

    await createClient(context).get('/failure');

    expect(context.logLines.join()).toContain('42P01');
    expect(context.logLines.join()).not.toContain('POLICY-1');
  });
});
