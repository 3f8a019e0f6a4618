import type { Db } from '@/db/connection';
import { readPolicies } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { canMessage, wordMessage } from '@/rules/messages/messages';
import { eventOf } from '@/rules/reminders/reminders';
import type { ClientEvent, Letter } from '@/types/activity-types';
import type { Occasion } from '@/types/message-types';
import type { Day } from '@/types/policy-types';
import type { ReminderKey } from '@/types/reminder-types';
import { readTemplates } from '../messages/template-service';

/** Words a message in its client's language. */
export async function readLetter(
  db: Db,
  occasion: Occasion,
  about: ClientEvent,
  today: Day
): Promise<Letter> {
  const context = { profile: await readProfile(db), templates: await readTemplates(db), today };
  const { language, ...message } = wordMessage(occasion, context);
  return {
    clientId: about.clientId,
    name: occasion.policy.holderName,
    language,
    message,
    about: [about],
  };
}

/** The message to forward by hand. Null once the policy is gone or closed. */
export async function composeReminder(
  db: Db,
  { policyNo, kind, eventDate }: ReminderKey,
  today: Day
) {
  const [policy] = await readPolicies(db, [policyNo], today);
  if (!policy || !canMessage(kind, policy, today)) return null;
  const reminder = { policy, kind, eventDate, amount: null };
  return readLetter(db, reminder, eventOf(reminder), today);
}
