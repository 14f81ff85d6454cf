import { Readable } from 'node:stream';

const INDENT = '  ';

function formatValue(value: unknown, depth: number): string {
  return JSON.stringify(value, null, INDENT).replaceAll('\n', `\n${INDENT.repeat(depth)}`);
}

async function* generateArray(items: Readable): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${INDENT.repeat(2)}${formatValue(item, 2)}`;
    separator = ',';
  }
  yield `\n${INDENT}]`;
}

/** Yields `data` as indented JSON. A property that is a Readable becomes an array, one item at a time. */
export async function* generateJson(data: Record<string, unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '{';
  for (const [key, value] of Object.entries(data)) {
    yield `${separator}\n${INDENT}${JSON.stringify(key)}: `;
    if (value instanceof Readable) yield* generateArray(value);
    else yield formatValue(value, 1);
    separator = ',';
  }
  yield '\n}';
}
