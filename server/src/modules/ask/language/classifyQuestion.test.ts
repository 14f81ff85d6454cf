import { describe, expect, it } from 'vitest';

import { INTENTS } from '../intents';
import { classifyQuestion } from './classifyQuestion';
import { OUT_OF_SCOPE_EXAMPLES } from './outOfScope';

function listMatches(text, earlierTexts = []) {
  return classifyQuestion({ text, earlierTexts }, { today: '2027-01-08', vehicleName: 'Ford Fiesta' });
}

function listIntentNames(text, earlierTexts) {
  return [...new Set(listMatches(text, earlierTexts).map(({ intent }) => intent.name))];
}

describe('intents', () => {
  // Fails when a new keyword, synonym or example captures the questions of another intent.
  it.each(INTENTS)('matches the examples of $name', ({ name, examples }) => {
    expect(examples.filter((example) => listIntentNames(example).join() !== name)).toEqual([]);
  });

  it('matches no out-of-scope example', () => {
    expect(OUT_OF_SCOPE_EXAMPLES.filter((example) => listMatches(example).length > 0)).toEqual([]);
  });

  it.each([
    ['wen dose my insurnace expier', ['insuranceRenewal']],
    ["WHEN'S THE M.O.T. DUE", ['mot']],
    ['when are the mot and road tax due', ['mot', 'tax']],
    ['whats the mileage whats it worth', ['mileage', 'valuationCheck']],
    ['My insurer is asking, how many miles do I do a year?', ['annualMileage']],
    ['what have i spent on fuel and insurance', ['spending']],
    ['when is my council tax due', []],
    ['constructor', []],
    ['🚗?!', []],
  ])('reads "%s" as %j', (text, expectedNames) => {
    expect(listIntentNames(text)).toEqual(expectedNames);
  });

  it.each([
    ['When is my MOT due?', 'and the tax?', 'tax'],
    ['What have I spent on fuel?', 'and the tax?', 'spending'],
    ['When was it last serviced?', "when's the next one?", 'nextService'],
    ['Who am I insured with?', 'when does it run out?', 'insuranceRenewal'],
    ['When was the oil changed?', 'what about the tyres?', 'partLastChanged'],
  ])('after "%s", reads "%s" as %s', (previousText, text, expectedName) => {
    expect(listIntentNames(text, [previousText])).toEqual([expectedName]);
  });
});

describe('periods', () => {
  it.each([
    ['this year', '2027-01-01', '2027-12-31'],
    ['last year', '2026-01-01', '2026-12-31'],
    ['in the last year', '2026-01-09', '2027-01-08'],
    ['last month', '2026-12-01', '2026-12-31'],
    ['last week', '2026-12-28', '2027-01-03'],
    ['in the past six months', '2026-07-09', '2027-01-08'],
    ['two years ago', '2025-01-01', '2025-12-31'],
    ['in May', '2026-05-01', '2026-05-31'],
    ['in feb 2024', '2024-02-01', '2024-02-29'],
    ['since March', '2026-03-01', '2027-01-08'],
    ['between 2023 and 2025', '2023-01-01', '2025-12-31'],
    ['last January', '2026-01-01', '2026-01-31'],
    ['last May', '2026-05-01', '2026-05-31'],
    ['in March, 2024', '2024-03-01', '2024-03-31'],
    ['in January last year', '2026-01-01', '2026-01-31'],
    ['in the previous month', '2026-12-01', '2026-12-31'],
    ['from January to March', '2026-01-01', '2026-03-31'],
    ['from November to February 2026', '2025-11-01', '2026-02-28'],
    ['from November 2024 to February', '2024-11-01', '2025-02-28'],
    ['from 2024 to March 2025', '2024-01-01', '2025-03-31'],
    ['from 2025 onwards', '2025-01-01', '2027-01-08'],
  ])('reads "%s" as %s to %s', (text, from, to) => {
    expect(listMatches(`What did I spend ${text}?`)).toMatchObject([{ entities: { period: { from, to } } }]);
  });

  it.each([
    'last winter',
    'last spring',
    'in the summer of 2025',
    'since Christmas',
    'last quarter',
    'in the first half of 2026',
    'in the last 3 months of 2025',
    'in the last few months',
    'in the last 1.5 years',
    'before 2025',
    'the year before last',
    'since the last service',
    'on 5 March',
    'from 2026 to 2024',
  ])('reads "%s" as unclear', (text) => {
    expect(listMatches(`What did I spend on fuel ${text}?`)).toMatchObject([
      { entities: { period: 'unclear' } },
    ]);
  });

  it.each([
    'What have I spent since I bought it?',
    'I bought it in 2019. What have I spent?',
    'May I see what I have spent?',
    'Is the mileage high for a 5 year old car?',
  ])('finds no period in "%s"', (text) => {
    expect(listMatches(text).map(({ entities }) => entities.period)).toEqual([undefined]);
  });

  it('applies a period that comes before the question', () => {
    expect(listMatches('In 2025, what did I spend?')).toMatchObject([
      { entities: { period: { label: 'in 2025' } } },
    ]);
  });

  it('applies a year to both months of a pair', () => {
    const matches = listMatches('What did I spend in March and April 2024?');

    expect(matches.map(({ entities }) => entities.period.label)).toEqual(['in March 2024', 'in April 2024']);
  });

  it('applies a closing period to each item of a list', () => {
    const matches = listMatches('What did I spend on fuel and repairs in 2025?');

    expect(matches.map(({ entities }) => entities.period?.label)).toEqual(['in 2025', 'in 2025']);
  });
});

it.each([
  ['Any advisories on the springs?', ['suspension']],
  ['Was the battery replaced last spring?', ['battery']],
])('reads the parts of "%s" as %j', (text, expectedLabels) => {
  expect(listMatches(text)[0].entities.parts.map(({ label }) => label)).toEqual(expectedLabels);
});

it.each([
  ['What did I spend on charging?', ['charging']],
  ['How much was I charged for the MOT?', ['mot']],
])('reads the categories of "%s" as %j', (text, expectedCategories) => {
  expect(listMatches(text)[0].entities.categories).toEqual(expectedCategories);
});
