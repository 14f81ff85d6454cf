import { formatDate } from '@tickover/contracts/common';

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
import { parseTerms } from '../language/terms';

const WHOLE_HISTORY_TERMS = parseTerms('ever all history recurring repeat same');

export const motAdvisoriesIntent: Intent = {
  name: 'motAdvisories',
  keywords: `
    advisory, flag mot, flag test, flag part, flag last, tester, minor, rust mot, mot say, mot warning,
    mot part, mot issue, mot problem, mot defect, mot watch, mot find, mot came, mot borderline,
    mot wearing, mot written, mot niggle`,
  examples: [
    'were there any advisories',
    'advisories',
    'what were the advisories on the last mot',
    'any advisories last time',
    'mot advisories',
    'advisories in 2022',
    'what advisories did it get last year',
    'how many advisories has it had',
    'list all the advisories',
    'any advisories on the tyres',
    'has it ever had an advisory for brakes',
    'was rust ever mentioned on an mot',
    'any corrosion advisories',
    'what did the tester say',
    'what did the mot flag up',
    'did the mot mention the suspension',
    'what did the mot say about my tyres',
    'any minor defects',
    'any recurring advisories',
    'does the same advisory keep coming up',
    'was anything noted at the last test',
    'any warnings on the last mot',
    'did it pass with advisories',
    'were the brakes flagged',
    'did the tester flag anything',
    'any issues on the last mot',
    'anything to keep an eye on from the mot',
    'have the tyres ever come up on an mot',
    'advisory history',
    'what did they pick up on at the last mot',
    'was there anything about the brakes on the mot',
    'did the mot bloke note anything down',
    'what advisories did i get',
    'any advisories about oil leaks',
    'last years advisories please',
    'were there any notes on the mot certificate',
    'what did they advise on at the last test',
    'did it have any advisories for corrosion',
    'whats on the advisory list',
    'did the last mot throw up any advisories',
    'have the tyres been an advisory before',
    'what were the advisery items',
    'anything flagged last mot',
    'any advisories on brakes in 2023',
    'what did the mot tester warn about',
    'list advisories',
    'were there advisories at the most recent test',
    'gimme the advisories',
    'what advisories have come up over the years',
    'any advisories re suspension',
    'were there any comments from the tester last year',
    'did the last mot have anything on it to watch',
    'what were the warnings on my mot sheet',
    'any advisory stuff i should know about',
    'did they say anything about the tyres on the last mot',
    'read me the advisories',
    'what did they find at the mot',
    'what came up on the last mot',
    'was anything borderline at the mot',
    'what was wearing out according to the mot',
    'did it get a clean sheet with no advisories',
    'what was written on the mot',
    'any niggles on the mot',
    'what did the garage advise at the mot',
    'anything about oil leaks on the mot',
    'were the tyres getting low at the mot',
    'were there any problems on the last mot',
    'what are my current advisories',
    'any xxx advisories',
    'any advisories on the xxx',
    'what advisories did it xxx',
    'did the mot mention xxx',
    'were there advisories for the brakes last year',
    'show advisories from the latest mot',
    'did the tester note any rust',
    'were there loads of advisories last time',
    'whats on the advisories bit of the mot',
    'did the mot mention brake pipes',
    'were there any advisories on my last mot',
    'what did the mot garage flag',
    'did the mot come back with any advisories',
    'run me through the advisories',
    'were the discs an advisory last time',
    'what did the mot man say to keep an eye on',
    'were there advisories last year',
    'whats the advisory on the tyres',
    'any mot advisories i should be aware of',
    'what did they advise last time',
    'how many advisories on the last test',
    'what advisories came up',
    'did it get an advisory for the oil leak',
    'anything mentioned about corrosion on the mots',
    'any advisories from last years test',
    'did it have an advisory on the exhaust',
    'did they put any advisories on',
    'any tyre advisories on record',
  ],
  entityNames: ['period', 'parts'],
  async composeAnswer(data, entities) {
    const tests = await data.listMotTests();
    const [latestTest] = tests;
    if (!latestTest) return NO_MOT_TESTS_ANSWER;

    const { period, parts, terms } = entities;
    const isAboutRust = terms.includes('rust');
    const isWholeHistory =
      Boolean(period ?? parts) || isAboutRust || terms.some((term) => WHOLE_HISTORY_TERMS.includes(term));
    const searchedTests = isWholeHistory
      ? tests.filter(({ date }) => isInPeriod(date, period))
      : [latestTest];
    const lists = searchedTests.flatMap(({ date, defects }) => {
      const advisories = defects
        .filter((defect) => !isFailureReason(defect) && isAboutParts(defect.text, parts))
        .filter(({ text }) => !isAboutRust || parseTerms(text).includes('rust'));
      return advisories.length === 0
        ? []
        : formatList(`The MOT on ${formatDate(date)} noted:`, advisories.map(describeDefect));
    });
    // A test and its same-day retest usually repeat each other.
    if (lists.length > 0) return buildMotHistoryAnswer(joinParagraphs(...new Set(lists)));

    const scope = isWholeHistory
      ? describeDefectFilter(entities)
      : ` at its latest MOT, on ${formatDate(latestTest.date)}`;
    return buildMotHistoryAnswer(`The register shows no ${isAboutRust ? 'rust ' : ''}advisories${scope}.`);
  },
};
