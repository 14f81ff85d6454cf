import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@tickover/dev/expoCli';

/** Runs `expo <args>` in `projectDirectory`. Rejects with the command's output when it fails. */
export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    // Overrides vitest's NODE_ENV=test, which would change Babel's output.
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
}
