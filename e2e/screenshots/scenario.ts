import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

/** One state of one screen. Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** Kebab case, and unique within its file. */
  name: string;
  /** Scenarios run concurrently and share the test logins, so one that changes data uses `newUser`. */
  login: 'signedOut' | 'newUser' | `${string}@example.com`;
  /** Runs before the app starts. */
  arrange?: (context: ScenarioContext) => Promise<unknown>;
  /** Starts on the app's first screen, and ends by waiting for the content to capture. */
  steps: (context: ScenarioContext) => Promise<unknown>;
}

export interface ScenarioContext {
  page: Page;
  /** Authenticated as `login`. */
  api: AxiosInstance;
}
