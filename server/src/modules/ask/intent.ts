import type { AskReply } from '@tickover/contracts/ask';

import type { VehicleData } from '../../services/answerService';
import type { Entities, EntityName } from './language/entities';

export type Answer = Pick<AskReply, 'text' | 'fieldsUsed' | 'links'>;

/** One kind of question: how to recognise it, and how to answer it. */
export interface Intent {
  name: string;
  /**
   * Comma-separated. The intent is a candidate only for a question that has every word of one entry.
   * The first entry is the subject that a follow-up such as "when does it run out?" inherits.
   */
  keywords: string;
  /** `xxx` stands for any word that no intent uses. */
  examples: string[];
  /** The entities that a follow-up such as "and last year?" can replace. */
  entityNames?: EntityName[];
  composeAnswer: (data: VehicleData, entities: Entities) => Answer | Promise<Answer>;
}
