import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { NOTIFICATION_LENGTH } from '../fakes/obd/splitIntoFragments';
import { replayCase, replayCaseSchema, type ReplayCase } from './replayCase';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(2);
}

async function readCases(filePath: string): Promise<ReplayCase[]> {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse refuses.
    const text = new TextDecoder().decode(await readFile(filePath));
    return z.array(replayCaseSchema).min(1).parse(JSON.parse(text));
  } catch (error) {
    exitWithError(
      `Cannot read ${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`,
    );
  }
}

/** Returns a description of the first fragment length at which `testCase` fails, or null if it passes. */
async function findFailure(testCase: ReplayCase): Promise<string | null> {
  for (const fragmentLength of [testCase.response.length, NOTIFICATION_LENGTH, 1]) {
    const actual = await replayCase(testCase, fragmentLength);
    if (!isDeepStrictEqual(actual, testCase.expected)) {
      return `fragmentLength=${fragmentLength}, expected=${JSON.stringify(testCase.expected)}, actual=${JSON.stringify(actual)}`;
    }
  }
  return null;
}

const testCases = await readCases(process.argv[2] ?? exitWithError('Usage: npm run obd:replay -- FILE'));
let failureCount = 0;

for (const testCase of testCases) {
  const failure = await findFailure(testCase);
  if (failure === null) continue;
  failureCount += 1;
  console.log(`FAIL ${testCase.id}: ${failure}`);
}

console.log(`${testCases.length - failureCount} passed, ${failureCount} failed`);
process.exitCode = failureCount > 0 ? 1 : 0;
