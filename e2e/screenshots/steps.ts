import type { Page } from 'playwright-core';

import { pressButton } from '../support/actions';

/** The name of a button to press, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) await (typeof step === 'function' ? step(page) : pressButton(page, step));
}
