import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer, SmsResult } from '../smsComposer';

async function composeMessage(phoneNumbers: string[], text: string): Promise<SmsResult> {
  try {
    if (!(await isAvailableAsync())) return 'unavailable';
    const { result } = await sendSMSAsync(phoneNumbers, text);
    return result;
  } catch {
    // Android rejects when no messaging app is installed.
    return 'unavailable';
  }
}

export function createDeviceSmsComposer(): SmsComposer {
  return { composeMessage };
}
