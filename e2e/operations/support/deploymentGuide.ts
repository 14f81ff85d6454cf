import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../support/paths';

export const GUIDE = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');

/** Returns the first shell block under `heading`. */
export function getGuideScript(heading: string): string {
  const script = GUIDE.split(`\n## ${heading}\n`)[1]?.match(/```sh\n(.*?)\n```/s)?.[1];
  if (script === undefined) throw new Error(`The deployment guide has no shell block: heading=${heading}`);
  return script;
}

/** Returns the command line that runs `dist/<programName>.js`. */
export function getGuideCommand(programName: string): string {
  const command = GUIDE.split('\n').find((line) => line.includes(` dist/${programName}.js`));
  if (command === undefined)
    throw new Error(`The deployment guide has no command: programName=${programName}`);
  return command;
}

export const API_COMMAND = getGuideCommand('main');
export const WORKER_COMMAND = getGuideCommand('worker');
