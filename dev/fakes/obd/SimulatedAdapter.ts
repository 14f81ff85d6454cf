import { parseHex } from '@tickover/mobile/src/modules/diagnostics/obd/bytes';
import type {
  DiscoveredDevice,
  ObdLink,
  ObdLinkListener,
} from '@tickover/mobile/src/services/device/obdTransport';

import { formatMessage } from './formatMessage';
import { SimulatedVehicle } from './SimulatedVehicle';
import { NOTIFICATION_LENGTH, splitIntoFragments } from './splitIntoFragments';

const IDENTITY = 'ELM327 v1.5';

/** An ELM327 that is plugged into `vehicle`. Its public fields can be changed at any time. */
export class SimulatedAdapter {
  readonly device: DiscoveredDevice;
  readonly vehicle = new SimulatedVehicle();
  /** Replaces the response to a command. Null sends no response. */
  readonly scriptedResponses = new Map<string, string | null>();
  isInRange = true;
  hangsOnMultiplePids = false;
  latencyMs = 20;
  onCommand: ((command: string) => void) | null = null;

  private listener: ObdLinkListener | null = null;
  private hasEcho = true;
  private hasHeaders = false;
  private hasFoundProtocol = false;

  constructor(name: string, signalStrengthDbm = -55) {
    this.device = { id: `simulated:${name}`, name, signalStrengthDbm, hasAdapterService: true };
  }

  get isConnected(): boolean {
    return this.listener !== null;
  }

  async openLink(listener: ObdLinkListener): Promise<ObdLink> {
    if (!this.isInRange || this.isConnected) throw new Error(`Adapter is unreachable: id=${this.device.id}`);

    this.listener = listener;
    return {
      write: async (text) => {
        if (this.listener !== listener) throw new Error(`Link is closed: id=${this.device.id}`);
        this.handleCommand(text.trim(), listener);
      },
      close: async () => {
        if (this.listener === listener) this.listener = null;
      },
    };
  }

  dropLink(): void {
    const { listener } = this;
    this.listener = null;
    listener?.onDisconnect();
  }

  private handleCommand(command: string, listener: ObdLinkListener): void {
    this.onCommand?.(command);
    const echo = this.hasEcho ? `${command}\r` : '';
    const response = this.buildResponse(command);
    if (response === null) return;

    setTimeout(() => {
      if (this.listener !== listener) return;
      for (const fragment of splitIntoFragments(`${echo}${response}\r\r>`, NOTIFICATION_LENGTH)) {
        listener.onData(fragment);
      }
    }, this.latencyMs);
  }

  private buildResponse(command: string): string | null {
    const scriptedResponse = this.scriptedResponses.get(command);
    if (scriptedResponse !== undefined) return scriptedResponse;

    const request = parseHex(command);
    return request ? this.forwardRequest(request) : this.runAtCommand(command);
  }

  private runAtCommand(command: string): string {
    switch (command) {
      case 'ATZ':
        this.hasEcho = true;
        this.hasHeaders = false;
        this.hasFoundProtocol = false;
        return `\r\r${IDENTITY}`;
      case 'ATI':
        return IDENTITY;
      case 'ATE0':
        this.hasEcho = false;
        return 'OK';
      case 'ATH1':
        this.hasHeaders = true;
        return 'OK';
      case 'ATL0':
      case 'ATS0':
      case 'ATSP0':
        return 'OK';
      case 'ATDPN':
        return this.vehicle.protocol === 'can' ? 'A6' : 'A3';
      case 'ATRV':
        return `${this.vehicle.getState().voltage.toFixed(1)}V`;
      default:
        return '?';
    }
  }

  private forwardRequest(request: number[]): string | null {
    const { protocol, isIgnitionOn } = this.vehicle;
    if (!isIgnitionOn) return this.hasFoundProtocol ? 'NO DATA' : 'SEARCHING...\rUNABLE TO CONNECT';

    const hasMultiplePids = request[0] === 0x01 && request.length > 2;
    if (hasMultiplePids && this.hangsOnMultiplePids) return null;
    if (hasMultiplePids && protocol === 'legacy') return 'NO DATA';

    const format = { protocol, hasHeaders: this.hasHeaders };
    const lines = this.vehicle
      .handleRequest(request)
      .flatMap((messages, ecuIndex) => messages.flatMap((bytes) => formatMessage(bytes, ecuIndex, format)));
    if (lines.length === 0) return 'NO DATA';

    if (!this.hasFoundProtocol) lines.unshift('SEARCHING...');
    this.hasFoundProtocol = true;
    return lines.join('\r');
  }
}
