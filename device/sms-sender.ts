import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import type { SmsSender } from '@/types/sms-types';
import { AgentError } from '@/utils/errors';

const OUTCOMES = { sent: 'Sent', cancelled: 'Cancelled', unknown: 'Unknown' } as const;

export const smsSender: SmsSender = {
  async send(phone, body) {
    if (!(await isAvailableAsync())) throw new AgentError('This phone cannot send SMS.');
    return OUTCOMES[(await sendSMSAsync(phone, body)).result];
  },
};
