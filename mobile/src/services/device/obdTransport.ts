export type BluetoothStatus = 'ready' | 'denied' | 'off' | 'unsupported';

export interface ObdAdapter {
  id: string;
  /** Null when the device advertises no name. */
  name: string | null;
}

export interface DiscoveredDevice extends ObdAdapter {
  signalStrengthDbm: number;
  /** Whether it advertises a service that adapters use. Some printers use the same ones. */
  hasAdapterService: boolean;
}

export interface ObdLinkListener {
  /** Receives a fragment of the adapter's output, one character a byte. */
  onData: (fragment: string) => void;
  /** Not called after `ObdLink.close`. */
  onDisconnect: () => void;
}

/** An open serial connection to an adapter. */
export interface ObdLink {
  write(text: string): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

export interface ObdTransport {
  /** Shows the system's permission prompt if it has not been answered. */
  requestAccess(): Promise<BluetoothStatus>;
  /** Reports every Bluetooth LE device in range, possibly repeatedly. Returns a function that stops the scan. */
  startScan(onDevice: (device: DiscoveredDevice) => void, onError: () => void): () => void;
  /** Rejects when the device is unreachable or has no serial service. */
  openLink(adapterId: string, listener: ObdLinkListener): Promise<ObdLink>;
}
