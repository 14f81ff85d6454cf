import type { Page } from 'playwright-core';

import { fillField, waitForText } from '../../support/actions';
import { addPlusVehicle, openAskTab, sendQuestion, THREAD_URL_PATTERN } from '../../support/ask';
import { buyCheck } from '../../support/billing';
import { leavePending, overrideResponse, respondWithError } from '../../support/network';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';
import { scrollToText } from '../scrollToText';

type Steps = (page: Page) => Promise<unknown>;
type Interceptor = (page: Page, urlPattern: string) => Promise<void>;

/** `steps` start on an empty thread, for a vehicle that has a Full history check. */
function buildScenario(name: string, steps?: Steps): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: async ({ api }) => buyCheck(api, await addPlusVehicle(api), 'history'),
    steps: async ({ page }) => {
      await openAskTab(page);
      await waitForText(page, 'Ask about your Fiesta');
      await steps?.(page);
    },
  };
}

function buildReplyScenario(name: string, question: string, expectedText: string | RegExp): Scenario {
  return buildScenario(name, async (page) => {
    await sendQuestion(page, question);
    await waitForText(page, expectedText);
  });
}

function buildUnansweredScenario(name: string, interceptRequests: Interceptor, steps: Steps): Scenario {
  return buildScenario(name, async (page) => {
    await interceptRequests(page, THREAD_URL_PATTERN);
    await sendQuestion(page, 'When was the cambelt last changed?');
    await steps(page);
  });
}

function buildOwnerScenario(name: string, steps: Steps, interceptRequests?: Interceptor): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await interceptRequests?.(page, THREAD_URL_PATTERN);
      await openAskTab(page);
      await steps(page);
    },
  };
}

async function failOlderPage(page: Page, urlPattern: string) {
  await overrideResponse(page, urlPattern, { nextCursor: 'older' });
  await respondWithError(page, `${urlPattern}cursor=older`);
}

export const scenarios: Scenario[] = [
  {
    name: 'locked',
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, 'AB18CDE'),
    steps: async ({ page }) => {
      await openAskTab(page);
      await waitForText(page, /^With Plus/);
    },
  },
  buildUnansweredScenario('timed-out', leavePending, (page) => waitForText(page, 'No reply yet')),
  buildUnansweredScenario('typing', leavePending, (page) => page.getByRole('progressbar').waitFor()),
  buildUnansweredScenario('reply-failed', respondWithError, (page) => waitForText(page, 'No reply yet')),
  buildScenario('empty'),
  buildScenario('too-long', (page) => fillField(page, 'Your question', 'When is it due? '.repeat(33))),
  buildReplyScenario('two-questions', 'is it legal to drive and has it been written off', /^Checked on/),
  buildReplyScenario('missing-data', "When's my insurance due and what's it worth?", 'Add insurance details'),
  buildReplyScenario('fault-code', 'What does fault code P0301 mean?', 'Find a garage'),
  buildReplyScenario('out-of-scope', 'What should my tyre pressures be?', /^I can't answer that/),
  buildReplyScenario('danger', 'theres smoke coming from the bonnet', 'Call 999'),
  buildOwnerScenario('thread', (page) => waitForText(page, 'and the tax?')),
  buildOwnerScenario('offline', async (page) => {
    await waitForText(page, 'and the tax?');
    await setOffline(page, true);
    await waitForText(page, /^You're offline/);
  }),
  buildOwnerScenario('loading', (page) => page.getByRole('textbox').waitFor(), leavePending),
  buildOwnerScenario('load-failed', (page) => waitForText(page, /Something went wrong/), respondWithError),
  buildOwnerScenario(
    'older-page-failed',
    async (page) => {
      await scrollToText(page, 'What did I spend');
      await scrollToText(page, 'your earlier questions');
    },
    failOlderPage,
  ),
];
