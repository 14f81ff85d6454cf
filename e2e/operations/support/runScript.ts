import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The developer's database, and the variables by which a nested npm would find the checkout. */
const UNINHERITED_VARIABLE_PATTERN = /^(DATABASE_URL$|npm_package|npm_config_(local_prefix|workspace))/;

/** Runs `script` in Bash and returns its standard output. */
export async function runScript(
  script: string,
  workingDirectory: string,
  variables: Record<string, string> = {},
): Promise<string> {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) => !UNINHERITED_VARIABLE_PATTERN.test(name),
  );
  const env = { ...Object.fromEntries(inheritedEntries), ...variables };
  const { stdout } = await promisify(execFile)('bash', ['-euc', script], { cwd: workingDirectory, env });
  return stdout;
}
