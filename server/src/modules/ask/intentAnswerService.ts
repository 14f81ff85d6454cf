import { listSuggestedQuestions, type AskReply } from '@tickover/contracts/ask';
import { getVehicleName } from '@tickover/contracts/vehicles';

import type { AnswerService, VehicleData } from '../../services/answerService';
import { combineAnswers } from './answers/combineAnswers';
import type { Answer } from './intent';
import { dangerIntent } from './intents/danger';
import { classifyQuestion, hasOutOfScopeQuestion, type IntentMatch } from './language/classifyQuestion';

const SUGGESTION_COUNT = 3;
const MAX_ANSWERS_PER_REPLY = 5;
const OVERFLOW_ANSWER: Answer = { text: 'Ask me the rest in another message.', fieldsUsed: [], links: [] };
const PARTIAL_ANSWER: Answer = {
  text: "I can't answer the rest from this car's data.",
  fieldsUsed: [],
  links: [],
};
const UNCLEAR_PERIOD_ANSWER: Answer = {
  text: `I can't tell which dates you mean. Give me the months or years, such as "December to February" or "last year".`,
  fieldsUsed: [],
  links: [],
};

function answerMatch(data: VehicleData, { intent, entities: { period, ...entities } }: IntentMatch) {
  if (period !== 'unclear') return intent.composeAnswer(data, { ...entities, period });
  if (intent.entityNames?.includes('period')) return UNCLEAR_PERIOD_ANSWER;
  return intent.composeAnswer(data, entities);
}

function buildDeclinedReply({ vehicle, today }: VehicleData): AskReply {
  return {
    text: "I can't answer that from this car's data. I know about its MOT, tax, insurance, mileage, servicing, costs, checks and fault codes.",
    fieldsUsed: [],
    links: [],
    suggestions: listSuggestedQuestions(vehicle, today).slice(0, SUGGESTION_COUNT),
    isUrgent: false,
  };
}

/** The production service. It runs in this process, and sends nothing anywhere. */
export const intentAnswerService: AnswerService = {
  async answerQuestion(question, data) {
    const matches = classifyQuestion(question, {
      today: data.today,
      vehicleName: getVehicleName(data.vehicle),
    });
    if (matches.length === 0) return buildDeclinedReply(data);

    const answers: Answer[] = [];
    for (const match of matches.slice(0, MAX_ANSWERS_PER_REPLY)) answers.push(await answerMatch(data, match));
    if (matches.length > MAX_ANSWERS_PER_REPLY) answers.push(OVERFLOW_ANSWER);
    else if (hasOutOfScopeQuestion(question.text)) answers.push(PARTIAL_ANSWER);

    return { ...combineAnswers(answers), suggestions: [], isUrgent: matches[0]?.intent === dangerIntent };
  },
};
