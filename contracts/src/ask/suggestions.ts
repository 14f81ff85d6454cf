import { getDueStatus, type IsoDate } from '../common';
import { getTaxDueStatus, type Vehicle } from '../vehicles';

/** The questions that fit `vehicle`, most pressing first. Every vehicle has at least four. */
export function listSuggestedQuestions(vehicle: Vehicle, today: IsoDate): string[] {
  const motStatus = getDueStatus(vehicle.motDue, today);
  const taxStatus = getTaxDueStatus(vehicle, today);
  const isElectric = vehicle.fuelType === 'electric';

  const candidates: [question: string, isRelevant: boolean][] = [
    ['Is it legal to drive?', motStatus === 'overdue' || taxStatus === 'overdue' || taxStatus === 'sorn'],
    ['Why did it fail its MOT?', vehicle.lastMotResult === 'fail'],
    ['What should I fix before the MOT?', motStatus === 'dueSoon' && vehicle.lastMotResult !== null],
    ['When is my tax due?', taxStatus === 'dueSoon'],
    ['When does my insurance renew?', getDueStatus(vehicle.insuranceRenewal, today) === 'dueSoon'],
    ['When is my MOT due?', true],
    ['When is the next service?', vehicle.serviceDeadlines.length > 0],
    ['How far will it go on a charge?', vehicle.isPlugIn],
    ['What have I spent so far?', true],
    ['Is it ULEZ compliant?', !isElectric],
    ['What mpg am I getting?', !isElectric],
    ['Were there any advisories?', vehicle.lastMotResult !== null],
    ['When was it last serviced?', true],
    ['How many miles do I do a year?', true],
  ];
  return candidates.filter(([, isRelevant]) => isRelevant).map(([question]) => question);
}
