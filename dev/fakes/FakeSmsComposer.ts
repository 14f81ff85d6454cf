import type { SmsComposer, SmsResult } from '@tickover/mobile/src/services/device/smsComposer';

export class FakeSmsComposer implements SmsComposer {
  readonly messages: { phoneNumbers: string[]; text: string }[] = [];
  result: SmsResult = 'sent';

  async composeMessage(phoneNumbers: string[], text: string): Promise<SmsResult> {
    this.messages.push({ phoneNumbers, text });
    return this.result;
  }
}
