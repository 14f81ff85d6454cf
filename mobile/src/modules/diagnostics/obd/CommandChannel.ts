import type { ObdLink, ObdTransport } from '../../../services/device/obdTransport';
import { IDENTIFY_COMMAND, type Command } from './commands';
import type { ResponseFormat } from './frames';
import { ObdError } from './ObdError';
import { parseLines } from './responseLines';

const PROMPT = '>';
const DEFAULT_TIMEOUT_MS = 3_000;
const MAX_RESPONSE_LENGTH = 16_384;

interface PendingCommand {
  handleResponse: (response: string) => void;
  reject: (error: Error) => void;
}

/** Sends commands over one link, one at a time, and pairs each with its response. */
export class CommandChannel {
  format: ResponseFormat = { protocol: 'can', hasHeaders: false };

  private link: ObdLink | null = null;
  private isClosed = false;
  private buffer = '';
  private pendingCommand: PendingCommand | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private isSynchronized = true;

  async open(transport: Pick<ObdTransport, 'openLink'>, adapterId: string): Promise<void> {
    const link = await transport.openLink(adapterId, {
      onData: (fragment) => this.receiveFragment(fragment),
      onDisconnect: () => void this.close(),
    });
    if (this.isClosed) await link.close();
    else this.link = link;
  }

  /** Rejects the pending command and every later one with `DISCONNECTED`. */
  async close(): Promise<void> {
    const { link } = this;
    this.isClosed = true;
    this.link = null;
    this.pendingCommand?.reject(new ObdError('DISCONNECTED'));
    await link?.close();
  }

  sendCommand<Result>(command: Command<Result>): Promise<Result> {
    const result = this.queueTail.then(async () => {
      if (!this.isSynchronized) await this.synchronize();
      return this.runCommand(command);
    });
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /**
   * After a timeout the adapter may still be busy. It then drops the first characters that it receives, which
   * could turn `0104` into `04` (clear codes). `ATI` is harmless when truncated, and its response is unmistakable.
   */
  private async synchronize(): Promise<void> {
    await this.runCommand(IDENTIFY_COMMAND).catch(() => this.runCommand(IDENTIFY_COMMAND));
    this.isSynchronized = true;
  }

  private async runCommand<Result>({ text, parse, timeoutMs }: Command<Result>): Promise<Result> {
    const { link } = this;
    if (!link) throw new ObdError('DISCONNECTED');

    const timer = setTimeout(
      () => this.abortCommand(new ObdError('TIMEOUT')),
      timeoutMs ?? DEFAULT_TIMEOUT_MS,
    );
    try {
      return await new Promise<Result>((resolve, reject) => {
        this.buffer = '';
        this.pendingCommand = {
          handleResponse: (response) => resolve(parse(parseLines(response, text), this.format)),
          reject,
        };
        link.write(`${text}\r`).catch(() => reject(new ObdError('DISCONNECTED')));
      });
    } finally {
      clearTimeout(timer);
      this.pendingCommand = null;
    }
  }

  private abortCommand(error: ObdError): void {
    this.buffer = '';
    this.isSynchronized = false;
    this.pendingCommand?.reject(error);
  }

  private receiveFragment(fragment: string): void {
    const responses = (this.buffer + fragment).split(PROMPT);
    this.buffer = responses.pop() ?? '';
    for (const response of responses) this.receiveResponse(response);
    if (this.buffer.length > MAX_RESPONSE_LENGTH) this.abortCommand(new ObdError('BUFFER_FULL'));
  }

  private receiveResponse(response: string): void {
    try {
      this.pendingCommand?.handleResponse(response);
    } catch (error) {
      if (!(error instanceof ObdError)) throw error;
      // A late response to an earlier command is dropped, and the pending command continues to wait.
      if (error.code !== 'UNEXPECTED_RESPONSE') this.pendingCommand?.reject(error);
    }
  }
}
