import { dueOf, takesPremiums } from '@/rules/due/dues';
import type { Day } from '@/types/policy-types';
import type { Reminder, ReminderKind } from '@/types/reminder-types';
import { readLastContacts } from './activity-table';
import type { Db } from './connection';
import { readPolicies } from './policy-table';

export type ReminderRef = [policyNo: number, kind: ReminderKind, eventDate: Day];

/** Fills in a page of reminders, in the order given. */
export async function readReminders(
  db: Db,
  refs: [...ReminderRef, ...unknown[]][],
  today: Day
): Promise<Reminder[]> {
  const found = await readPolicies(
    db,
    refs.map(([policyNo]) => policyNo),
    today
  );
  const contacts = await readLastContacts(
    db,
    found.map(({ clientId }) => clientId)
  );
  return refs.map(([, kind, eventDate], index) => {
    const policy = found[index]!;
    const isOwed = kind === 'Due' && policy.fup === eventDate && takesPremiums(policy);
    const amount = isOwed ? dueOf(policy, today).total : null;
    return { policy, kind, eventDate, amount, lastContact: contacts.get(policy.clientId) };
  });
}
