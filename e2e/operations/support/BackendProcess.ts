import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

const READY_MESSAGE_PATTERN = /Server listening|Worker started/;

/** A built API or worker. It inherits no variable except PATH. */
export class BackendProcess {
  private child?: ChildProcess;
  readonly outputLines: string[] = [];

  constructor(
    private readonly command: string,
    private readonly directory: string,
    private readonly variables: Record<string, string>,
  ) {}

  get url(): string {
    return `http://127.0.0.1:${this.variables.PORT}`;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Resolves when the process is ready, and rejects with its output if it exits first. */
  startProcess(): Promise<void> {
    const assignments = Object.entries({ PATH: process.env.PATH, ...this.variables }).map(
      ([name, value]) => `${name}=${value}`,
    );
    // `exec` gives Node the shell's process ID, and `env` applies the command's own variable assignments.
    const script = `exec env ${this.command} 2>&1`;
    const child = spawn('env', ['-i', ...assignments, 'sh', '-c', script], { cwd: this.directory });
    this.child = child;

    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        this.outputLines.push(line);
        if (READY_MESSAGE_PATTERN.test(line)) resolve();
      });
      child.on('close', (exitCode) =>
        reject(new Error(`Process exited: exitCode=${exitCode}\n${this.outputLines.join('\n')}`)),
      );
    });
  }

  /** Resolves to the exit code, or null if `signal` ended the process. */
  async stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode ?? null;
  }

  /** Linux only. */
  async readPeakRssMb(): Promise<number> {
    const status = await readFile(`/proc/${this.child?.pid}/status`, 'utf8');
    return Math.round(Number(/VmHWM:\s*(\d+) kB/.exec(status)?.[1]) / 1024);
  }
}
