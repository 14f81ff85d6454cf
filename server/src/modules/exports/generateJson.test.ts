import { Readable } from 'node:stream';
import { json, text } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { generateJson } from './generateJson';

it('formats a Readable as JSON.stringify indents its items', async () => {
  const data = { account: { notes: 'Line 1\nLine 2' }, items: [{ id: 1 }, { id: 2 }], cover: null };

  const output = await text(generateJson({ ...data, items: Readable.from(data.items) }));

  expect(output).toBe(JSON.stringify(data, null, 2));
});

it('writes an empty Readable as an empty array', async () => {
  expect(await json(generateJson({ items: Readable.from([]) }))).toEqual({ items: [] });
});
