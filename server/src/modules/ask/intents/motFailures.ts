import { formatCount, formatDate } from '@tickover/contracts/common';
import type { MotTest } from '@tickover/contracts/vehicles';

import {
  buildMotHistoryAnswer,
  describeDefect,
  describeDefectFilter,
  isAboutParts,
  isFailureReason,
  NO_MOT_TESTS_ANSWER,
} from '../answers/defects';
import { formatList, joinParagraphs } from '../answers/wording';
import type { Intent } from '../intent';
import { isInPeriod } from '../language/period';

function describeFailure({ date, defects }: MotTest): string {
  const reasons = defects.filter(isFailureReason).map(describeDefect);
  return formatList(`${formatDate(date)}:`, reasons.length > 0 ? reasons : ['No reason recorded']);
}

export const motFailuresIntent: Intent = {
  name: 'motFailures',
  keywords: `
    fail, retest, major defect, dangerous defect, major fault, always pass, pass first time, pass every,
    majors, stopped passing, let down mot, trouble passing, serious defect, pass first`,
  examples: [
    'has it ever failed an mot',
    'why did it fail its mot',
    'what did it fail on',
    'mot failures',
    'any fails',
    'did it fail',
    'did it fail last year',
    'what did it fail on in 2023',
    'how many times has it failed',
    'how many mots has it failed',
    'has it ever failed on brakes',
    'did it fail the mot on tyres',
    'has it failed on emissions before',
    'when did it last fail an mot',
    'list the failed mots',
    'what were the reasons for failure',
    'has it always passed its mot',
    'did it pass first time',
    'has it passed every mot',
    'did it need a retest',
    'any major defects on the mot',
    'were there any dangerous defects',
    'previous mot fails',
    'mot fail history',
    'what went wrong when it failed the test',
    'has it failed in the past',
    'any major faults at the last mot',
    'did the brakes fail the mot',
    'has it ever failed for rust',
    'what made it fail in 2022',
    'reasons it didnt pass',
    'ever failed on suspension',
    'how often has it failed the mot',
    'did it fail on anything serious',
    'did it ever fail',
    'whats it failed on in the past',
    'why didnt it get through the mot in 2021',
    'has it failed on lights',
    'has it got a clean mot record with no fails',
    'any previous failures',
    'what did it fail its last mot for',
    'has it ever had an mot failure',
    'how many fails has it had',
    'did it fail in 2020',
    'what did it fail for last time',
    'did it fail on emissions',
    'what was it that failed the mot',
    'number of mot fails',
    'has this car got any failed mots on record',
    'what were the fail items in 2024',
    'did it go straight through last time or fail',
    'any fails on its record',
    'whys it failed its mot in the past',
    'did it fail on the headlights at some point',
    'tell me why it failed in 21',
    'what let it down at the mot',
    'what stopped it passing last time',
    'what was wrong with it when it failed',
    'has it had trouble passing mots',
    'how often does it fail',
    'is there a history of failing',
    'any serious defects on past mots',
    'was it refused a certificate',
    'did it pass first go last year',
    'why was it a fail',
    'when was the most recent fail',
    'which years did it fail',
    'has my xxx ever failed its mot',
    'did it fail the mot on the xxx',
    'has it ever failed on xxx',
    'any xxx mot failures',
    'what did it fail on back in 2019',
    'reason for the last mot failure',
    'how many times did it not pass',
    'whats its track record for failing mots',
    'has it ever bombed an mot',
    'what caused the mot failure',
    'did it fail on the handbrake',
    'did it pass or fail in 2022',
    'has it ever failed its test',
    'what did it fail on last year',
    'did it fail for brakes in 2021',
    'has she got many fails to her name',
    'tell me everything its failed on',
    'was the last mot a fail',
    'did it fail because of the exhaust',
    'has it failed an mot for emissions',
    'why did she fail in 2020',
    'what has it failed on',
    'what has it failed on before',
    'whats it failed on over the years',
    'did it fail last time round',
    'whats the reason it got failed',
    'how many mots has she failed on rust',
    'any mot fails i should know about',
    'has it ever failed',
    'what did it fail its mot on in 2023',
    'did it fail on the brakes last time',
    'what went wrong at the 2021 mot when it failed',
    'whats the fail history like',
    'was it ever failed on the suspension',
  ],
  entityNames: ['period', 'parts'],
  async composeAnswer(data, entities) {
    const tests = await data.listMotTests();
    if (tests.length === 0) return NO_MOT_TESTS_ANSWER;

    const { period, parts } = entities;
    const failedTests = tests
      .filter(({ result, date }) => result === 'fail' && isInPeriod(date, period))
      .filter(
        ({ defects }) =>
          !parts || defects.filter(isFailureReason).some(({ text }) => isAboutParts(text, parts)),
      );
    const countText =
      failedTests.length === 0 ? 'no failed MOTs' : formatCount(failedTests.length, 'failed MOT');
    return buildMotHistoryAnswer(
      joinParagraphs(
        `The register shows ${countText}${describeDefectFilter(entities)}.`,
        ...failedTests.map(describeFailure),
      ),
    );
  },
};
