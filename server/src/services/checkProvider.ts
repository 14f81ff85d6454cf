import type { CheckCode } from '@tickover/contracts/billing';
import type { CheckData } from '@tickover/contracts/checks';

export interface CheckRequest {
  code: CheckCode;
  registration: string;
  mileage: number | null;
}

/** The contract in docs/check-provider.md. */
export interface CheckProvider {
  /** Rejects on any failure, including an unknown vehicle. */
  fetchCheck(request: CheckRequest): Promise<CheckData>;
}
