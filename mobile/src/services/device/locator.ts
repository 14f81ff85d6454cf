import type { PermissionStatus } from './permission';

/** In degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyMetres: number | null;
}

/** `unavailable`: location services are switched off, or failed. */
export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'timeout' | 'unavailable' };

export interface Locator {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Requests the permission if necessary. `timeoutMs` starts after the prompt. Never rejects. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
}
