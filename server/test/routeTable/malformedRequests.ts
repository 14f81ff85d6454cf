import { inspect } from 'node:util';

import fc from 'fast-check';

import type { Route } from './routes';
import type { RouteRequest } from './sendRequest';

const UUID = '00000000-0000-4000-8000-000000000001';
const SEED = 10;

const WRONG_TYPES = [undefined, null, true, {}, ['a', 'b']];
const TEXTS = ['', 'a\0b', 'a\ud83d', `'"%_\\:*&|!(<`, 'constructor', 'x'.repeat(6_000)];
const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308];
const RANDOM_VALUES = fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' })), {
  seed: SEED,
  numRuns: 3,
});
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '2099-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00.000Z`),
  '9999-12-31T23:59:59.9999Z',
  '2027-01-08T23:59:60Z',
];
const CURSORS = [
  ...DATES.map((date) => `${date}_1`),
  ...NUMBERS.map((number) => `2027-01-08_${number}`),
  ...[...INSTANTS, ...NUMBERS, 'a\0b'].map((sortValue) => `${sortValue}_${UUID}`),
];

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const FILE_PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const RAW_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', '['.repeat(20_000) + ']'.repeat(20_000)].map(
    (content) => ({ contentType: 'application/json', content }),
  ),
  { contentType: 'application/json', content: Buffer.from([0xff, 0xfe, 0x00]) },
  { contentType: 'text/plain', content: '{}' },
  { contentType: 'application/xml', content: '<a/>' },
  { contentType: 'application/x-www-form-urlencoded', content: 'a=%' },
  { contentType: ';', content: '{}' },
  { contentType: 'multipart/form-data', content: 'no boundary' },
  { contentType: MULTIPART_TYPE, content: '--x--\r\n' },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART_HEADER}truncated` },
  {
    contentType: MULTIPART_TYPE,
    content: '--x\r\nContent-Disposition: form-data; name="a"\r\n\r\n1\r\n--x--\r\n',
  },
];

/** The path of every value nested in `value`. */
function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(parent: object | undefined, [key, ...childPath]: string[], value: unknown): object {
  const child = childPath.length === 0 ? value : replaceValue(parent?.[key], childPath, value);
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}

function listMalformedValues(fieldName: string, fieldSchema: object = {}): unknown[] {
  const schemaText = JSON.stringify(fieldSchema);
  return [
    ...WRONG_TYPES,
    ...TEXTS,
    ...NUMBERS,
    ...RANDOM_VALUES,
    ...(schemaText.includes('"date"') ? DATES : []),
    ...(schemaText.includes('"date-time"') ? INSTANTS : []),
    ...(fieldName === 'cursor' ? CURSORS : []),
  ];
}

function listMalformedFiles({ name, content }: RouteRequest['file']) {
  return [
    ...['', '\0', '"', content.slice(0, content.length / 2)].map((malformedContent) => ({
      name,
      content: malformedContent,
    })),
    ...[...TEXTS, '%00%ED%A0%BD', '../a'].map((malformedName) => ({ name: malformedName, content })),
  ];
}

function describeValue(value: unknown): string {
  return inspect(value, { maxStringLength: 80, breakLength: Infinity });
}

/** Yields the route's valid request with one part at a time replaced, the optional fields of its schema included. */
export function* generateMalformedRequests({ name, fields }: Route, buildValidRequest: () => RouteRequest) {
  const validRequest = buildValidRequest();

  for (const part of ['params', 'query', 'body']) {
    const schemaFields = Object.fromEntries(Object.keys(fields[part]).map((fieldName) => [fieldName, null]));
    for (const path of listPaths({ ...schemaFields, ...validRequest[part] })) {
      for (const value of listMalformedValues(path[0], fields[part][path[0]])) {
        const request: RouteRequest = replaceValue(buildValidRequest(), [part, ...path], value);
        yield { request, description: `${part}.${path.join('.')}=${describeValue(value)}` };
      }
    }
  }
  for (const file of validRequest.file ? listMalformedFiles(validRequest.file) : []) {
    yield { request: { ...buildValidRequest(), file }, description: describeValue(file) };
  }
  for (const rawBody of /^(GET|DELETE)/.test(name) ? [] : RAW_BODIES) {
    yield { request: { ...buildValidRequest(), rawBody }, description: describeValue(rawBody) };
  }
}
