import { formatDate } from '@tickover/contracts/common';

import { describeMotDeadline } from '../answers/deadlines';
import { describeDefect, findFix } from '../answers/defects';
import { LINKS } from '../answers/links';
import { formatList, joinParagraphs, joinSentences } from '../answers/wording';
import type { Intent } from '../intent';

export const motPreparationIntent: Intent = {
  name: 'motPreparation',
  keywords: `
    before mot, before test, prepare mot, prepare test, will pass, will fail, fix mot, fix pass,
    fix advisory, should pass, should fix, should doing, next mot, next test, chance,
    outstanding advisory, worry mot, pass, could fail, should mot, fail next, should sort, mot list,
    mot catch, tester next, avoid fail, mot shape, mot will, avoid retest`,
  examples: [
    'what should i fix before the mot',
    'what needs doing before the next mot',
    'anything to sort before the mot',
    'what should i check before its mot',
    'will it pass its mot',
    'will it pass',
    'will it fail its next mot',
    'what might it fail on',
    'is it ready for the mot',
    'how do i prepare for the mot',
    'mot prep',
    'pre mot checklist',
    'what does it need to pass the mot',
    'what needs fixing for the mot',
    'what needs fixing',
    'what work does it need before the test',
    'which advisories should i fix before the mot',
    'are any advisories still outstanding',
    'which advisories still need fixing',
    'anything to worry about for the next mot',
    'what are the chances it passes',
    'what should i look out for at the next mot',
    'do i need new tyres before the mot',
    'mot is coming up what should i do',
    'what should i get done so it passes',
    'is anything going to fail next time',
    'what to do before mot',
    'mot due soon anything i should fix first',
    'what could it fail on',
    'what do i need to do for the mot',
    'anything i should know before the mot',
    'mot next month anything i need to get sorted',
    'whats likely to trip it up at the next test',
    'things to fix pre mot',
    'help me get it ready for the mot',
    'anything need doing before its test',
    'is there anything that could make it fail next time',
    'what should i look at before taking it for its mot',
    'mots in 3 weeks what should i sort out',
    'do you think itll pass',
    'will she pass her next mot',
    'what should i get fixed ahead of the test',
    'getting it motd next week what might it fail on',
    'any jobs to do before mot',
    'what should i get fixed before my next mot',
    'anything i should worry about for the mot',
    'what would it fail on if i took it tomorrow',
    'how can i make sure it passes its mot',
    'mot coming up what needs doing',
    'wot needs doing for the mot',
    'i want it to pass first time what should i sort',
    'anything from last year i need to fix before this years mot',
    'what are the likely fail points for the next mot',
    'how do i get it ready for its test',
    'dreading the mot what should i get done beforehand',
    'whats worth fixing before the mot',
    'whats going to be a problem at its next mot',
    'anything obvious thatll stop it passing',
    'give me a to do list for the mot',
    'should i get anything looked at before i put it in for its test',
    'what could catch me out at the mot',
    'what will the tester pick up next time',
    'what is it going to need for its mot',
    'what will i have to replace to pass',
    'is there much to do before the mot',
    'how likely is it to fail',
    'how do i avoid failing the mot',
    'any weak spots for the upcoming mot',
    'what should i ask the garage to do before the mot',
    'should i be worried about the mot',
    'do the old advisories need doing before the test',
    'tips for getting it through the mot',
    'would it pass today',
    'is it in good shape for the mot',
    'what to watch for at the next mot',
    'what should i xxx before the mot',
    'will my xxx pass its mot',
    'anything xxx to fix before the mot',
    'do you think it will pass the mot',
    'what do i need to fix to pass the mot',
    'anything to get done before mot time',
    'mot soon what should i check',
    'will it get through the next mot ok',
    'skint at the moment whats the minimum i need to fix for the mot',
    'what wants doing before the mot',
    'stuff to sort before the mot',
    'whats most likely to fail on the next mot',
    'what do i need to get repaired for the next mot',
    'anything likely to fail it this year',
    'mots next week what do i check',
    'what to fix before test',
    'its mot is looming what should i be looking at',
    'what have i got to fix so it doesnt fail',
    'want to avoid a retest what should i do first',
    'is there anything i can do now to help it pass',
    'what needs doing to pass the next mot',
    'will it fail its mot this year',
    'what should i do to prepare it for the test',
    'mot in a fortnight anything need fixing',
    'any advice before i take it for the mot',
    'is it gonna fail',
    'what should be fixed first for mot',
    'mots due next month what needs looking at',
    'is it likely to fail next months mot',
    'bricking it about the mot what needs doing',
    'what do i want to be fixing before mot day',
    'has it got a hope of passing its mot',
    'whats it likely to need for the next test',
  ],
  async composeAnswer(data) {
    const [latestTest] = await data.listMotTests();
    const advice = joinSentences(
      describeMotDeadline(data),
      'Check the lights, tyres, wipers and washer fluid before you go.',
    );
    if (!latestTest) {
      return {
        text: joinParagraphs('There is no earlier MOT to go by.', advice),
        fieldsUsed: ['motTests', 'motDue'],
        links: [LINKS.bookMot],
      };
    }

    const fixes = await data.listFixedAdvisories();
    const openDefects = latestTest.defects.filter((defect) => !findFix(fixes, latestTest, defect));
    const testName = `the MOT on ${formatDate(latestTest.date)}`;
    const findings =
      openDefects.length === 0
        ? `Nothing is outstanding from ${testName}.`
        : formatList(
            `Start with what ${testName} found and your records don't show as fixed:`,
            openDefects.map(describeDefect),
          );
    return {
      text: joinParagraphs(findings, advice),
      fieldsUsed: ['motTests', 'records', 'motDue'],
      links: [LINKS.bookMot, LINKS.motHistory],
    };
  },
};
