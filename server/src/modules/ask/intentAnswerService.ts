import { listSuggestedQuestions, type AskReply } from '@tickover/contracts/ask';
import { getVehicleName } from '@tickover/contracts/vehicles';

import type { AnswerService, VehicleData } from '../../services/answerService';
import { combineAnswers } from './answers/combineAnswers';
import type { Answer } from './intent';
import { dangerIntent } from './intents/danger';
import { classifyQuestion, hasOutOfScopeQuestion } from './language/classifyQuestion';

const SUGGESTION_COUNT = 3;
const MAX_ANSWERS_PER_REPLY = 5;
const OVERFLOW_ANSWER: Answer = { text: 'Ask me the rest in another message.', fieldsUsed: [], links: [] };
const PARTIAL_ANSWER: Answer = {
  text: "I can't answer the rest from this car's data.",
  fieldsUsed: [],
  links: [],
};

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
    for (const { intent, entities } of matches.slice(0, MAX_ANSWERS_PER_REPLY)) {
      answers.push(await intent.composeAnswer(data, entities));
    }
    if (matches.length > MAX_ANSWERS_PER_REPLY) answers.push(OVERFLOW_ANSWER);
    else if (hasOutOfScopeQuestion(question.text)) answers.push(PARTIAL_ANSWER);

    return { ...combineAnswers(answers), suggestions: [], isUrgent: matches[0]?.intent === dangerIntent };
  },
};
