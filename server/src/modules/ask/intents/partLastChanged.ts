import type { WorkItem } from '@tickover/contracts/records';

import type { VehicleData } from '../../../services/answerService';
import { combineAnswers } from '../answers/combineAnswers';
import { LINKS } from '../answers/links';
import { answerForWorkItems, buildMissingRecordAnswer, findLastCompletion } from '../answers/records';
import type { Answer, Intent } from '../intent';

async function describeLastChange(data: VehicleData, workItem: WorkItem): Promise<Answer> {
  const completion = await findLastCompletion(data, workItem);
  if (!completion) return buildMissingRecordAnswer('not in your records.');
  return { ...completion, text: `last done on ${completion.text}` };
}

export const partLastChangedIntent: Intent = {
  name: 'partLastChanged',
  keywords: `
    part change, part last, part done, part new, part old, part was, part since, part original,
    part history, when was change`,
  examples: [
    'when was the cambelt changed',
    'when were the tyres last replaced',
    'when did i last change the oil',
    'last oil change',
    'has the timing belt been done',
    'has the clutch ever been replaced',
    'when were the brakes last done',
    'when did i get new tyres',
    'how old is the battery',
    'how old are the tyres',
    'when was the battery replaced',
    'how long since the oil was changed',
    'how long ago were the pads done',
    'what mileage was the cambelt done at',
    'has it had a new clutch',
    'have i changed the wipers',
    'when was the aircon regassed',
    'did i replace the brake pads last year',
    'when did it last have new brakes',
    'cambelt done',
    'how many miles since the last oil change',
    'is it still on the original battery',
    'when was the brake fluid renewed',
    'when did i last buy tyres',
    'who fitted the exhaust',
    'any record of the water pump being changed',
    'how long have i had these tyres',
    'when was the aircon last serviced',
    'tyres last changed',
    'when did i do the spark plugs',
    'when was the cam belt last done',
    'last time the pollen filter was replaced',
    'when were the front tyres changed',
    'has the cambelt ever been done',
    'how long has the battery been in',
    'how old are my front tyres',
    'when did i last replace the battery',
    'has the oil been changed this year',
    'when did the rear tyres go on',
    'has it had new brakes',
    'how long ago did i get the battery',
    'oil last done when',
    'did the clutch get changed',
    'when were the shocks done',
    'has the timing chain ever been looked at or replaced',
    'did i ever replace the battery',
    'what mileage were the pads changed at',
    'how long ago was the cambelt',
    'when was the last cambelt',
    'when did the new battery go in',
    'is there a record of new pads',
    'were the brakes done last year',
    'when was the suspension repaired',
    'how many miles have these tyres done',
    'is the clutch original',
    'when did it last get fresh oil',
    'when did i sort the brakes',
    'cambelt history',
    'when did i last xxx the tyres',
    'when was the cambelt changed on my xxx',
    'when was the battery last xxx',
    'when was the xxx replaced',
    'when was the xxx last changed',
    'has the battery been replaced',
    'when did i last stick new tyres on it',
    'how long ago were the front pads changed',
    'did the battery get replaced last winter',
    'have the brakes been replaced',
    'when did i get a new battery',
    'last time the brake fluid was done',
    'how new are the brake pads',
    'when were the rear brakes replaced',
    'last oil change date',
    'how long since new tyres',
    'when did i last get new tyres put on',
    'has anyone ever done the cambelt',
  ],
  entityNames: ['parts'],
  async composeAnswer(data, { parts }) {
    if (!parts) {
      return {
        text: 'I only know common parts, such as the cambelt or tyres. Try searching your records for that one.',
        fieldsUsed: [],
        links: [LINKS.records],
      };
    }

    const workItems = parts.flatMap((part) => part.workItems);
    return combineAnswers(
      await answerForWorkItems(workItems, (workItem) => describeLastChange(data, workItem)),
    );
  },
};
