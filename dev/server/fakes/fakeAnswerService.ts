import type { AskReply } from '@tickover/contracts/ask';
import type { AnswerService } from '@tickover/server/services/answerService';

const CANNED_REPLY: AskReply = {
  text: 'This is a canned reply.',
  fieldsUsed: ['motDue'],
  links: [],
  suggestions: [],
  isUrgent: false,
};

/** For tests of slow and failed replies. The dev server uses the real service. */
export class FakeAnswerService implements AnswerService {
  requestCount = 0;
  isFailing = false;
  private resumed = Promise.resolve();

  /** Delays every reply until the returned function is called. */
  pauseReplies(): () => void {
    let resumeReplies = () => {};
    this.resumed = new Promise((resolve) => {
      resumeReplies = resolve;
    });
    return resumeReplies;
  }

  async answerQuestion(): Promise<AskReply> {
    this.requestCount += 1;
    await this.resumed;
    if (this.isFailing) throw new Error('FakeAnswerService failed: isFailing=true');
    return CANNED_REPLY;
  }
}
