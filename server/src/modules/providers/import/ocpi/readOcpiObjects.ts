import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';

import iconv from 'iconv-lite';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamValues from 'stream-json/streamers/StreamValues.js';

/** Where a file can hold its objects: in a list, bare or in a response; alone in a response; or at the root. */
const OBJECT_PATHS = [/^(data\.)?\d+$/, /^data$/, /^$/];

async function* streamValues(path: string, filter: RegExp): AsyncGenerator<{ value: unknown }> {
  // An error in any stage destroys the last one, and so is thrown by its iterator.
  const values: AsyncIterable<{ value: unknown }> = pipeline(
    createReadStream(path),
    iconv.decodeStream('utf8'),
    Parser.parser(),
    Pick.pick({ filter }),
    StreamValues.streamValues(),
    () => {},
  );
  try {
    yield* values;
  } catch (error) {
    throw new Error(`${basename(path)}: cannot be read as UTF-8 JSON (${String(error)})`, { cause: error });
  }
}

/** Streams the objects of an OCPI file. `rowNumber` is the object's position, from 1. */
export async function* readOcpiObjects(path: string): AsyncGenerator<{ rowNumber: number; value: unknown }> {
  let rowNumber = 0;
  for (const objectPath of OBJECT_PATHS) {
    for await (const { value } of streamValues(path, objectPath)) {
      // Only an empty list is reached whole.
      if (Array.isArray(value) && value.length === 0 && rowNumber === 0) return;
      rowNumber += 1;
      yield { rowNumber, value };
    }
    if (rowNumber > 0) return;
  }
}
