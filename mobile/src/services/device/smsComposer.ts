/** Android always reports `unknown`. `unavailable`: the device cannot send text messages. */
export type SmsResult = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

export interface SmsComposer {
  /** Opens the system composer, in which the user sends or cancels the message. Never rejects. */
  composeMessage(phoneNumbers: string[], text: string): Promise<SmsResult>;
}
