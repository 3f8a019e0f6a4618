import type { SmsSender } from '@/types/sms-types';
import { openLink } from './links';

export const smsSender: SmsSender = {
  async send(phone, body) {
    await openLink(`sms:${phone}?body=${encodeURIComponent(body)}`, 'No SMS app could be opened.');
    return 'Unknown';
  },
};
