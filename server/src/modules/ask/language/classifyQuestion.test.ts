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
  ])('reads "%s" as %s to %s', (text, from, to) => {
    expect(listMatches(`What did I spend ${text}?`)).toMatchObject([{ entities: { period: { from, to } } }]);
  });

  it('applies a closing period to each item of a list', () => {
    const matches = listMatches('What did I spend on fuel and repairs in 2025?');

    expect(matches.map(({ entities }) => entities.period?.label)).toEqual(['in 2025', 'in 2025']);
  });
});
