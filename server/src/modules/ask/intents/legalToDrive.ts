import { getDueStatus } from '@tickover/contracts/common';
import { getTaxDueStatus, isPossiblyMotExempt, type MotTest } from '@tickover/contracts/vehicles';

import type { VehicleData } from '../../../services/answerService';
import { formatUkDate } from '../../../utils/ukTime';
import { describeMotDeadline, describeStaleRegister, describeTaxDeadline } from '../answers/deadlines';
import { describeDefect, describeLatestTest } from '../answers/defects';
import { LINKS } from '../answers/links';
import { formatList, joinParagraphs, joinSentences } from '../answers/wording';
import type { Intent } from '../intent';

function describeVerdict({ vehicle, today }: VehicleData, latestTest: MotTest | undefined): string {
  const motStatus = getDueStatus(vehicle.motDue, today);
  const taxStatus = getTaxDueStatus(vehicle, today);
  const hasDangerousDefect = latestTest?.defects.some(({ severity }) => severity === 'dangerous');

  if (hasDangerousDefect) return 'Do not drive it until it is repaired.';
  if (
    taxStatus === 'overdue' ||
    taxStatus === 'sorn' ||
    (motStatus === 'overdue' && !isPossiblyMotExempt(vehicle, today))
  ) {
    return 'No, not going by the register.';
  }
  if (
    motStatus === 'overdue' ||
    motStatus === 'unknown' ||
    taxStatus === 'unknown' ||
    latestTest?.result === 'fail'
  ) {
    return "I can't tell from the register.";
  }
  return 'Its MOT and tax are in date.';
}

export const legalToDriveIntent: Intent = {
  name: 'legalToDrive',
  keywords: `
    legal, can drive, ok drive, allowed drive, safe drive, fine drive, ok road, allowed road, can road,
    fit road, fit drive, ok go, driveable, drivable, pulled over, police stop, paperwork,
    everything valid, everything order, can take out, ok take out, get done driving, not drive, can use,
    lawfully, police drive, pulled drive, anpr, clear drive, can driven, permitted road, should drive,
    ok use, law drive, trouble drive`,
  examples: [
    'is it legal to drive',
    'is my car road legal',
    'am i legal',
    'legal',
    'can i legally drive it today',
    'can i drive it',
    'can i still drive it',
    'am i ok to drive it',
    'is it ok to drive tomorrow',
    'am i allowed to drive it',
    'is it allowed on the road',
    'is it safe to drive',
    'is it roadworthy',
    'is it fit for the road',
    'can i take it on the road',
    'can i use it on the road',
    'am i good to go',
    'is everything in order to drive',
    'is everything up to date',
    'is all the paperwork in order',
    'would i be in trouble if i got pulled over',
    'if the police stop me is everything legal',
    'is it driveable',
    'am i driving illegally',
    'is it still legal on the road',
    'am i fine to drive it',
    'can i take it out today',
    'is it all legal',
    'can i drive it to work',
    'am i alright to take it out tonight',
    'could i get done for driving it as it is',
    'everything legit for the road',
    'is my car ok to be on the road',
    'can i drive this thing legally right now',
    'any reason i cant drive it today',
    'would it be illegal to drive it now',
    'is it fit to drive',
    'am i safe to drive it legally speaking',
    'is it alright to use on the road this weekend',
    'ive not used it for months can i legally drive it',
    'is it legal for me to drive my car today',
    'can it go on the road',
    'is everything in date so i can drive',
    'will the police have a problem with me driving this today',
    'just want to check im all legal before a long trip',
    'can i hop in and drive it',
    'is there anything stopping me driving it legally',
    'borrowed it to my brother for ages is it still legal to drive',
    'all good to drive legally',
    'would i get pulled for driving it',
    'is the car in a legal state to be driven',
    'can i drive to my mums in it legally',
    'am i within the law driving this',
    'will i get stopped by the police in it',
    'am i clear to drive',
    'am i all above board to drive it',
    'can it be driven on public roads',
    'is it permitted on the road',
    'should i be driving it',
    'am i ok to use the car',
    'is it ok to drive with the mot as it is',
    'is there any legal reason not to drive it',
    'am i covered legally to drive',
    'can i legally use it tomorrow',
    'is it all in order legally',
    'is my xxx road legal',
    'is the xxx legal to drive',
    'can i legally xxx it on the road',
    'will i get in trouble for driving it',
    'am i ok to drive it legally this weekend',
    'can i legally be on the road in this',
    'is it okay for me to drive it today',
    'anything making it illegal to drive',
    'long drive tomorrow is the car legal',
    'can i nip to the shops in it legally',
    'is my car safe to drive today',
    'is it still safe to drive',
    'can i drive it without getting nicked',
    'just got it out the garage after winter is it legal to use',
    'can i take her out on the public road',
    'is it street legal or what',
    'can i use the car legally',
    'is my car allowed on the road today',
    'would i be legal if i drove it tonight',
    'lending it to a friend is it all legal',
    'is the car ok legally',
    'any legal problems with driving it',
    'is it legal for the road',
    'is the car ok to drive legally speaking',
    'is everything legal with the car',
    'off to the coast at the weekend is the car legal',
    'can i lawfully drive it',
  ],
  async composeAnswer(data) {
    const [latestTest] = await data.listMotTests();
    const dangerousDefects = latestTest?.defects.filter(({ severity }) => severity === 'dangerous') ?? [];
    const facts = [
      describeMotDeadline(data),
      describeTaxDeadline(data),
      ...(latestTest?.result === 'fail' ? [describeLatestTest(latestTest)] : []),
      ...dangerousDefects.map(describeDefect),
    ];
    return {
      text: joinParagraphs(
        formatList(describeVerdict(data, latestTest), facts),
        joinSentences(
          "It must also be insured and roadworthy, and I can't verify either.",
          describeStaleRegister(data) ??
            `The register was read on ${formatUkDate(data.vehicle.lastSyncedAt)}.`,
        ),
      ),
      fieldsUsed: ['motDue', 'motTests', 'taxStatus', 'taxDue'],
      links: [LINKS.overview],
    };
  },
};
